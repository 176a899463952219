import { ROUTES } from '../../navigation/routeNames.js';
import { FollowUpFormScreen } from './screens/FollowUpFormScreen.jsx';

export const FOLLOW_UP_ROUTES = [{ name: ROUTES.followUpForm, component: FollowUpFormScreen }];
