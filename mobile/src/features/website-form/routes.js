export const WEBSITE_FORM_ROUTES = [];
