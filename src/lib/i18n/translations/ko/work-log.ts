import type { workLog as english } from '../en/work-log';

export const workLog: typeof english = {};
