export const workLog = {};
