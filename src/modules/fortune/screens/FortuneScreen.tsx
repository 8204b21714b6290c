import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Button, DetailScreen, ErrorState, LoadingState, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { useMember } from '@/lib/session';
import { useKoreaDate } from '@/lib/useKoreaDate';
import { MemberOnly } from '@/modules/auth';

import { BirthFormView } from '../components/BirthFormView';
import { ChartView, type FortuneTab } from '../components/ChartView';
import { ConsentView } from '../components/ConsentView';
import { EraseButton } from '../components/EraseButton';
import { useFortuneData } from '../hooks/useFortuneData';
import type { BirthInput } from '../services/computeBirthChart';

export function FortuneScreen(): ReactNode {
  const { t, language } = useTranslation();
  const member = useMember();
  const showToast = useToast();
  const today = useKoreaDate();
  const { state, reload, giveConsent, withdrawConsent, saveProfile, deleteProfile } =
    useFortuneData();
  const [isEditing, setIsEditing] = useState(false);
  const [initialTab, setInitialTab] = useState<FortuneTab>('today');
  const showWriteError = () => showToast({ message: t('fortune.data.changeFailed') });

  async function submitProfile(profile: BirthInput): Promise<void> {
    setInitialTab('chart');
    await saveProfile(profile).then(() => setIsEditing(false), showWriteError);
  }

  function startEditing(): void {
    setInitialTab('chart');
    setIsEditing(true);
  }

  const withdrawButton = (
    <EraseButton action="withdraw" onConfirm={() => withdrawConsent().catch(showWriteError)} />
  );

  if (state.status === 'loading') {
    return (
      <DetailScreen title={t('fortune.title')}>
        <LoadingState />
      </DetailScreen>
    );
  }
  if (state.status === 'unreadable') {
    return (
      <DetailScreen title={t('fortune.title')} scrollable footer={withdrawButton}>
        <ErrorState
          title={t('fortune.data.unreadableTitle')}
          message={t('fortune.data.unreadableMessage')}
          onRetry={reload}
        />
      </DetailScreen>
    );
  }
  // Only giving consent needs an account: stored data belongs to the phone, not to the session.
  if (state.consentAt === null && !member) {
    return (
      <DetailScreen title={t('fortune.title')} scrollable>
        <MemberOnly />
      </DetailScreen>
    );
  }
  if (state.consentAt === null) {
    return <ConsentView onConsent={() => giveConsent().catch(showWriteError)} />;
  }
  if (state.profile === null || isEditing) {
    return (
      <BirthFormView profile={state.profile} today={today} onSubmit={submitProfile}>
        {isEditing ? (
          <Button
            label={t('fortune.form.keepProfile')}
            variant="text"
            onPress={() => setIsEditing(false)}
          />
        ) : (
          withdrawButton
        )}
      </BirthFormView>
    );
  }
  return (
    <ChartView profile={state.profile} today={today} initialTab={initialTab} onEdit={startEditing}>
      <View>
        <EraseButton action="delete" onConfirm={() => deleteProfile().catch(showWriteError)} />
        {withdrawButton}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('fortune.data.consentedAt', {
          time: formatKoreaTime(state.consentAt, 'dateTime', language),
        })}
      </AppText>
    </ChartView>
  );
}
