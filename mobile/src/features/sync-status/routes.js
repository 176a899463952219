import { ROUTES } from '../../navigation/routeNames.js';
import { SyncStatusScreen } from './screens/SyncStatusScreen.jsx';

export const SYNC_STATUS_ROUTES = [{ name: ROUTES.syncStatus, component: SyncStatusScreen }];
