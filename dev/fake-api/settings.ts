import type { Announcement, AnnouncementInput, OperatorInfo } from '@/lib/api';

import { paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

interface FakeSettingsData {
  operator: OperatorInfo;
  announcements: Announcement[];
}

export function createFakeSettings(): FakeModule<FakeSettingsData> {
  const data: FakeSettingsData = {
    operator: {
      name: '하루품 운영팀',
      contact: 'operator@harupum.example',
      filingNumber: 'J0000000000000',
    },
    announcements: [],
  };
  let publishedCount = 0;

  return {
    data,
    routes: {
      'GET /operator-info': () => data.operator,
      'DELETE /me': () => undefined,
      'GET /announcements': (request) => paginateItems(data.announcements, request),
      'POST /announcements': ({ body }: FakeRequest<AnnouncementInput>): Announcement => {
        const id = `announcement-${++publishedCount}`;
        const announcement = { ...body, id, createdAt: new Date().toISOString() };
        data.announcements.unshift(announcement);
        return announcement;
      },
      'DELETE /announcements/{announcementId}': ({ params }) => {
        data.announcements = data.announcements.filter(({ id }) => id !== params.announcementId);
      },
    },
  };
}
