import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

/** Korea's endorsement guidelines require this notice first on the screen and never collapsed. */
export function CommissionNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice title={t('essentials.commission.title')} message={t('essentials.commission.message')} />
  );
}
