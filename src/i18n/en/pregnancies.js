export const pregnancies = {};
