import { ROUTES } from '../../navigation/routeNames.js';
import { ExportScreen } from './screens/ExportScreen.jsx';

export const EXPORT_ROUTES = [{ name: ROUTES.export, component: ExportScreen }];
