export const labour = {};
