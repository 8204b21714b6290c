import type { Page } from '@/lib/server-data';

import type { FakeRequest } from './types';

const PAGE_SIZE = 20;

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: Record<string, string[]>,
    readonly headers: Record<string, string> = {},
  ) {
    super(`The fake API answered ${status} ${code}`);
  }
}

export function paginateItems<Item>(
  items: Item[],
  { params }: Pick<FakeRequest, 'params'>,
): Page<Item> {
  const startIndex = Number(params.cursor ?? 0);
  const endIndex = startIndex + Number(params.limit ?? PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** Returns the item with `id`, or answers 404. */
export function getItemById<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new FakeApiError(404, 'not_found');
  return item;
}
