export const localAuthentication = {};
