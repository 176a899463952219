import { ROUTES } from '../../navigation/routeNames.js';
import { TeamScreen } from './screens/TeamScreen.jsx';

export const TEAM_ROUTES = [{ name: ROUTES.team, component: TeamScreen }];
