export const SESSION_ROUTES = {};
