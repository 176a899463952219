import { ROUTES } from '../../navigation/routeNames.js';
import { ReportScreen } from './screens/ReportScreen.jsx';

export const REPORT_ROUTES = [{ name: ROUTES.reports, component: ReportScreen }];
