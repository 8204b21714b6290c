import type { ReactNode } from 'react';

import { AppText, DetailScreen, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { CredentialsCard, MemberOnly } from '@/modules/auth';

export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <DetailScreen title={t('auth.recoveryCode.label')} scrollable>
      <MemberOnly>
        <AppText color="textSecondary">{t('auth.recoveryCode.message')}</AppText>
        <CredentialsCard />
        <Notice tone="warning" message={t('auth.recoveryCode.warning')} />
      </MemberOnly>
    </DetailScreen>
  );
}
