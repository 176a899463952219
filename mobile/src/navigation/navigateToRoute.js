import { ROUTES } from './routeNames.js';

const TAB_ROUTES = [ROUTES.leads, ROUTES.calendar, ROUTES.dashboard, ROUTES.settings];

/** Like navigation.navigate, but also reaches a tab from a screen outside the tabs. */
export function navigateToRoute(navigation, name, params) {
  if (TAB_ROUTES.includes(name)) {
    navigation.navigate(ROUTES.tabs, { screen: name, params }, { pop: true });
  } else {
    navigation.navigate(name, params);
  }
}
