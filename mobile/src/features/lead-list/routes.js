import { ROUTES } from '../../navigation/routeNames.js';
import { LeadSubsetScreen } from './screens/LeadSubsetScreen.jsx';

export const LEAD_LIST_ROUTES = [{ name: ROUTES.leadSubset, component: LeadSubsetScreen }];
