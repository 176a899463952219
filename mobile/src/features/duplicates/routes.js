export const DUPLICATE_ROUTES = [];
