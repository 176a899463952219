import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useRuntime } from '../app/RuntimeContext.js';
import { navigationRequested } from './navigationSlice.js';
import { ROUTES } from './routeNames.js';

const URL_PREFIX = 'leadlark://';
const PATHS_BY_ROUTE = {
  [ROUTES.leads]: 'leads',
  [ROUTES.leadDetail]: 'leads/:leadId',
  [ROUTES.calendar]: 'calendar/:date?',
};

function findRoute(path) {
  try {
    return getStateFromPath(path, { screens: PATHS_BY_ROUTE })?.routes[0];
  } catch {
    // Malformed percent-encoding throws.
    return undefined;
  }
}

/** Returns the navigation target of url, or null. The query parameter orgId selects an organization. */
export function parseDeepLink(url) {
  const route = url?.startsWith(URL_PREFIX) && findRoute(url.slice(URL_PREFIX.length));
  if (!route || !Object.hasOwn(PATHS_BY_ROUTE, route.name)) {
    return null;
  }
  const { orgId, ...params } = route.params ?? {};
  return { name: route.name, params, orgId };
}

/** Links go through the store, because they may have to wait for sign-in or switch organization. */
export function useDeepLinks() {
  const dispatch = useDispatch();
  const { linking } = useRuntime().services;

  useEffect(() => {
    function handleUrl(url) {
      const target = parseDeepLink(url);
      if (target) {
        dispatch(navigationRequested(target));
      }
    }
    linking.getInitialUrl().then(handleUrl);
    return linking.subscribe(handleUrl);
  }, [dispatch, linking]);
}
