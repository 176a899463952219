import { ROUTES } from '../../navigation/routeNames.js';
import { LeadDetailScreen } from './screens/LeadDetailScreen.jsx';
import { LeadFormScreen } from './screens/LeadFormScreen.jsx';

export const LEAD_ROUTES = [
  { name: ROUTES.leadDetail, component: LeadDetailScreen },
  { name: ROUTES.leadForm, component: LeadFormScreen },
];
