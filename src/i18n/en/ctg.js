export const ctg = {};
