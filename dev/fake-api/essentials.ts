import type { EssentialInput, EssentialItem, EssentialPosition, EssentialUpdate } from '@/lib/api';

import { getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

const IMAGE_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPQqI4HAAHRAQOdQYlrAAAAAElFTkSuQmCC';

export function createFakeEssentials(): FakeModule<EssentialItem[]> {
  const items: EssentialItem[] = [];
  let createdCount = 0;

  function addItem({ category, name, affiliateUrl }: EssentialUpdate): EssentialItem {
    const sortOrder = createdCount++;
    const item = {
      id: `essential-${sortOrder}`,
      category,
      name,
      affiliateUrl,
      imageUrl: IMAGE_URL,
      sortOrder,
    };
    items.push(item);
    return item;
  }

  function removeItem(itemId: string | undefined): EssentialItem {
    const item = getItemById(items, itemId);
    items.splice(items.indexOf(item), 1);
    return item;
  }

  const listCategory = (category: string | undefined): EssentialItem[] =>
    items.filter((item) => item.category === category);

  addItem({
    category: 'shoes',
    name: '가벼운 4인치 안전화',
    affiliateUrl: 'https://example.com/shoes/1',
  });
  addItem({
    category: 'shoes',
    name: '충격 흡수 쿠션 깔창',
    affiliateUrl: 'https://example.com/shoes/2',
  });
  addItem({
    category: 'gloves',
    name: '반코팅 목장갑 10켤레',
    affiliateUrl: 'https://example.com/gloves/1',
  });

  return {
    data: items,
    routes: {
      'GET /essentials': (request) => paginateItems(listCategory(request.params.category), request),
      'POST /essentials': ({ body }: FakeRequest<EssentialInput>) => addItem(body),
      'PUT /essentials/{itemId}': ({ params, body }: FakeRequest<EssentialUpdate>) =>
        Object.assign(getItemById(items, params.itemId), body),
      'PUT /essentials/{itemId}/position': ({ params, body }: FakeRequest<EssentialPosition>) => {
        const item = removeItem(params.itemId);
        const nextItem = listCategory(item.category)[body.index];
        items.splice(nextItem ? items.indexOf(nextItem) : items.length, 0, item);
      },
      'DELETE /essentials/{itemId}': ({ params }) => void removeItem(params.itemId),
    },
  };
}
