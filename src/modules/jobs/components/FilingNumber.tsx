import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

/** The operator's job-information business filing number, which the law requires beside listings. */
export function FilingNumber(): ReactNode {
  const { t } = useTranslation();
  const { data } = useServerQuery(api.endpoints.getOperatorInfo, undefined, { isCached: true });
  if (!data?.filingNumber) return null;

  return (
    <AppText variant="caption" color="textSecondary">
      {t('jobs.filingNumber', { number: data.filingNumber })}
    </AppText>
  );
}
