export const SYNC_STATUS_ROUTES = [];
