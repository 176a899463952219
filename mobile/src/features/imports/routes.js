import { ROUTES } from '../../navigation/routeNames.js';
import { ChatImportScreen } from './screens/ChatImportScreen.jsx';
import { ImportResultScreen } from './screens/ImportResultScreen.jsx';
import { LeadImportScreen } from './screens/LeadImportScreen.jsx';

export const IMPORT_ROUTES = [
  { name: ROUTES.leadImport, component: LeadImportScreen },
  { name: ROUTES.importResult, component: ImportResultScreen },
  { name: ROUTES.chatImport, component: ChatImportScreen },
];
