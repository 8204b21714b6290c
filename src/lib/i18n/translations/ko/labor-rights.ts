import type { laborRights as english } from '../en/labor-rights';

export const laborRights: typeof english = {};
