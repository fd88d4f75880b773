export const SCHEDULE_ROUTES = {};
