export const laborRights = {};
