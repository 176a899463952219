import { ROUTES } from '../../navigation/routeNames.js';
import { CategoryListScreen } from './screens/CategoryListScreen.jsx';
import { OrganizationSettingsScreen } from './screens/OrganizationSettingsScreen.jsx';
import { TagListScreen } from './screens/TagListScreen.jsx';
import { TemplateFormScreen } from './screens/TemplateFormScreen.jsx';
import { TemplateListScreen } from './screens/TemplateListScreen.jsx';

export const SETTINGS_ROUTES = [
  { name: ROUTES.categories, component: CategoryListScreen },
  { name: ROUTES.organizationSettings, component: OrganizationSettingsScreen },
  { name: ROUTES.tags, component: TagListScreen },
  { name: ROUTES.templateForm, component: TemplateFormScreen },
  { name: ROUTES.templates, component: TemplateListScreen },
];
