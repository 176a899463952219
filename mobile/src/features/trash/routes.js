import { ROUTES } from '../../navigation/routeNames.js';
import { TrashScreen } from './screens/TrashScreen.jsx';

export const TRASH_ROUTES = [{ name: ROUTES.trash, component: TrashScreen }];
