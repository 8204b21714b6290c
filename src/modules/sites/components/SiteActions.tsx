import type { ReactNode } from 'react';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import { Button, ButtonRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useIsSuspended } from '@/lib/session';

import { useOpenComposer } from '../hooks/useOpenComposer';

export function SiteActions({ siteName }: { siteName: string }): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  if (useIsSuspended()) return <SuspensionNotice />;

  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('sites.detail.askQuestion')}
        onPress={() => openComposer({ board: 'qna', siteName })}
      />
      <Button
        label={t('sites.detail.writeReview')}
        onPress={() => openComposer({ board: 'review', siteName })}
      />
    </ButtonRow>
  );
}
