import type { SiteDetail, SiteMerge } from '@/lib/api';

import { getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

export function createFakeSite(id: string, overrides: Partial<SiteDetail> = {}): SiteDetail {
  return {
    id,
    name: '예시물류 동탄1센터',
    reviewCount: 10,
    averageRating: 4.2,
    ratingCounts: [0, 1, 1, 3, 5],
    answers: {
      paidOnTime: { yesCount: 8, totalCount: 10 },
      breaksKept: { yesCount: 5, totalCount: 9 },
      safetyGearProvided: { yesCount: 0, totalCount: 4 },
      mealProvided: { yesCount: 7, totalCount: 7 },
      shuttleProvided: { yesCount: 0, totalCount: 0 },
    },
    medianPayWon: 120_000,
    latestReviewAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createFakeSites(): FakeModule<SiteDetail[]> {
  const sites = [
    createFakeSite('site-1'),
    createFakeSite('site-2', {
      name: '샘플 한결물류 이천허브',
      averageRating: 2.5,
      ratingCounts: [2, 3, 3, 2, 0],
      medianPayWon: null,
    }),
  ];
  const targetIdsByMergedId = new Map<string | undefined, string>();

  function getSite(siteId: string | undefined): SiteDetail {
    const targetId = targetIdsByMergedId.get(siteId);
    return targetId ? getSite(targetId) : getItemById(sites, siteId);
  }

  return {
    data: sites,
    routes: {
      'GET /sites': (request) => {
        const { q = '', company = '' } = request.params;
        return paginateItems(
          sites.filter(({ name }) => name.includes(q) && name.includes(company)),
          request,
        );
      },
      'GET /sites/{siteId}': ({ params }) => getSite(params.siteId),
      'POST /sites/{siteId}/merge': ({ params, body }: FakeRequest<SiteMerge>) => {
        sites.splice(sites.indexOf(getSite(params.siteId)), 1);
        targetIdsByMergedId.set(params.siteId, body.targetSiteId);
        return getSite(body.targetSiteId);
      },
    },
  };
}
