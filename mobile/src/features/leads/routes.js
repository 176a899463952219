export const LEAD_ROUTES = [];
