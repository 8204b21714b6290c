export const essentials = {};
