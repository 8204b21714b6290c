import type { addTagTypes } from './generated';

/** An OpenAPI tag. A query provides its operation's tag and a mutation invalidates it. */
export type ApiTag = (typeof addTagTypes)[number];
