export const fortune = {};
