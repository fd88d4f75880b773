export const PATIENT_ROUTES = {};
