import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useSelector } from 'react-redux';
import { TabBar } from '../design-system/components/TabBar.jsx';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen.jsx';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen.jsx';
import { selectOwnOverdueCount } from '../features/follow-ups/followUpSelectors.js';
import { LeadListScreen } from '../features/lead-list/screens/LeadListScreen.jsx';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen.jsx';
import { useNow } from '../hooks/useNow.js';
import { ROUTES } from './routeNames.js';
import { usePendingNavigation } from './usePendingNavigation.js';

const Tab = createBottomTabNavigator();

function RootTabBar({ state, navigation }) {
  const now = useNow();
  const overdueCount = useSelector(storeState => selectOwnOverdueCount(storeState, now));
  const tabs = [
    { key: ROUTES.leads, label: 'Leads', icon: Users },
    {
      key: ROUTES.calendar,
      label: 'Calendar',
      icon: CalendarDays,
      count: overdueCount,
      countLabel: `${overdueCount} overdue`,
    },
    { key: ROUTES.dashboard, label: 'Dashboard', icon: LayoutGrid },
    { key: ROUTES.settings, label: 'Settings', icon: Settings },
  ];

  function selectTab(name) {
    // useScrollToTop listens for this event.
    const target = state.routes.find(route => route.name === name).key;
    navigation.emit({ type: 'tabPress', target });
    navigation.navigate(name);
  }

  return <TabBar tabs={tabs} activeKey={state.routes[state.index].name} onSelect={selectTab} />;
}

function renderTabBar(props) {
  return <RootTabBar {...props} />;
}

/** Stays mounted at the bottom of the stack for as long as an organization is open. */
export function RootTabNavigator({ navigation }) {
  usePendingNavigation(navigation);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name={ROUTES.leads} component={LeadListScreen} />
      <Tab.Screen name={ROUTES.calendar} component={CalendarScreen} />
      <Tab.Screen name={ROUTES.dashboard} component={DashboardScreen} />
      <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tab.Navigator>
  );
}
