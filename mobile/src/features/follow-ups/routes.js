export const FOLLOW_UP_ROUTES = [];
