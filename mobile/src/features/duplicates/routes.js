import { ROUTES } from '../../navigation/routeNames.js';
import { DuplicateListScreen } from './screens/DuplicateListScreen.jsx';
import { LeadMergeScreen } from './screens/LeadMergeScreen.jsx';

export const DUPLICATE_ROUTES = [
  { name: ROUTES.duplicateList, component: DuplicateListScreen },
  { name: ROUTES.leadMerge, component: LeadMergeScreen },
];
