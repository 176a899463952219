export const TRASH_ROUTES = [];
