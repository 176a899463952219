import { ROUTES } from '../../navigation/routeNames.js';
import { WebsiteFormScreen } from './screens/WebsiteFormScreen.jsx';

export const WEBSITE_FORM_ROUTES = [{ name: ROUTES.websiteForm, component: WebsiteFormScreen }];
