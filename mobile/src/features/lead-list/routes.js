export const LEAD_LIST_ROUTES = [];
