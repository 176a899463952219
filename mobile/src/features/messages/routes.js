import { ROUTES } from '../../navigation/routeNames.js';
import { ComposeMessageScreen } from './screens/ComposeMessageScreen.jsx';

export const MESSAGE_ROUTES = [{ name: ROUTES.composeMessage, component: ComposeMessageScreen }];
