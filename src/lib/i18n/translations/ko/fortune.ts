import type { fortune as english } from '../en/fortune';

export const fortune: typeof english = {};
