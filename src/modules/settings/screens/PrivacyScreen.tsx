import FileLock from 'lucide-react-native/icons/file-lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { DetailScreen, ListRow, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { DeviceDataSection } from '../components/DeviceDataSection';
import { OperatorSection } from '../components/OperatorSection';
import { TextSection } from '../components/TextSection';
import { TAKEDOWN_PROCEDURE } from '../documents';

const SERVER_DATA = ['account', 'content', 'moderation', 'tickets', 'notifications'] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t, language } = useTranslation();

  return (
    <DetailScreen title={t('settings.privacy.title')} scrollable>
      <Notice
        tone="success"
        icon={ShieldCheck}
        title={t('settings.privacy.summaryTitle')}
        message={t('settings.privacy.summary')}
      />
      <DeviceDataSection />
      <TextSection
        heading={t('settings.privacy.server.title')}
        paragraphs={SERVER_DATA.map((kind) => t(`settings.privacy.server.${kind}`))}
      />
      <ListRow
        icon={FileLock}
        title={t('auth.terms.privacyPolicy')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
      />
      <OperatorSection />
      <TextSection {...TAKEDOWN_PROCEDURE[language]} />
    </DetailScreen>
  );
}
