import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { DetailScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { MemberOnly } from '@/modules/auth';

import { AlertSettings } from '../components/AlertSettings';
import { useAlertPrefsQuery } from '../hooks/useAlertPrefs';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('notifications.settings.title')}>
      <MemberOnly>
        <MemberSettings />
      </MemberOnly>
    </DetailScreen>
  );
}

function MemberSettings(): ReactNode {
  const query = useAlertPrefsQuery();
  return (
    <QueryView query={query}>{(savedPrefs) => <AlertSettings savedPrefs={savedPrefs} />}</QueryView>
  );
}
