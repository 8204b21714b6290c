import type { essentials as english } from '../en/essentials';

export const essentials: typeof english = {};
