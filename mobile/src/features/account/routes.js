import { ROUTES } from '../../navigation/routeNames.js';
import { AccountScreen } from './screens/AccountScreen.jsx';

export const ACCOUNT_ROUTES = [{ name: ROUTES.account, component: AccountScreen }];
