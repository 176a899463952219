import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useTheme } from '../design-system/hooks/useTheme.js';
import { PasswordResetScreen } from '../features/auth/screens/PasswordResetScreen.jsx';
import { SignInScreen } from '../features/auth/screens/SignInScreen.jsx';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen.jsx';
import { PendingContactPrompt } from '../features/messages/components/PendingContactPrompt.jsx';
import { OrganizationPickerScreen } from '../features/organizations/screens/OrganizationPickerScreen.jsx';
import { navigationRef } from './navigationRef.js';
import { RootTabNavigator } from './RootTabNavigator.jsx';
import { ROUTES } from './routeNames.js';
import { STACK_ROUTES } from './stackRoutes.js';
import { usePendingOrganizationSwitch } from './usePendingNavigation.js';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_ROUTES = [
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.signUp, component: SignUpScreen },
  { name: ROUTES.passwordReset, component: PasswordResetScreen },
];
const PICKER_ROUTES = [{ name: ROUTES.organizationPicker, component: OrganizationPickerScreen }];
const ORGANIZATION_ROUTES = [{ name: ROUTES.tabs, component: RootTabNavigator }, ...STACK_ROUTES];

function selectRoutes({ session }) {
  if (session.status !== 'signedIn') {
    return SIGNED_OUT_ROUTES;
  }
  return session.activeOrgId ? ORGANIZATION_ROUTES : PICKER_ROUTES;
}

function createNavigationTheme({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, textPrimary: text } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text } };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const routes = useSelector(selectRoutes);
  const activeOrgId = useSelector(state => state.session.activeOrgId);
  usePendingOrganizationSwitch();

  // The key discards every screen of the previous organization.
  return (
    <NavigationContainer key={activeOrgId} ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {activeOrgId && <PendingContactPrompt />}
    </NavigationContainer>
  );
}
