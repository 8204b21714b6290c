import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

export function DeadlineNotice({ dueAt }: { dueAt: string }): ReactNode {
  const { t, language } = useTranslation();
  const time = formatKoreaTime(dueAt, 'monthDayTime', language);

  return isPast(dueAt) ? (
    <Notice tone="error" message={t('moderation.queue.decisionOverdue', { time })} />
  ) : (
    <Notice tone="warning" message={t('moderation.queue.decisionDue', { time })} />
  );
}
