import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactNode, useState } from 'react';

import { Button, DetailScreen, EmptyState, LoadingState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppSelector } from '@/lib/redux';
import { selectAccountKey } from '@/lib/session';
import { MemberOnly } from '@/modules/auth';

import { DraftEditor } from '../components/composer/DraftEditor';
import { useStoredDraft } from '../hooks/useStoredDraft';
import type { ComposerParams } from '../routes';
import { createFormValues } from '../services/postForm';

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactNode {
  const { t } = useTranslation();
  const accountKey = useAppSelector(selectAccountKey);

  if (accountKey === null) {
    return (
      <DetailScreen title={t('community.composer.title')}>
        <MemberOnly />
      </DetailScreen>
    );
  }
  return <MemberComposer key={accountKey} accountKey={accountKey} {...route.params} />;
}

function MemberComposer({
  accountKey,
  board = 'review',
  siteName,
  isSiteNamePrivate,
}: ComposerParams & { accountKey: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useStoredDraft(accountKey);
  const [isDraftAccepted, setIsDraftAccepted] = useState(false);

  if (!draft) {
    return (
      <DetailScreen title={t('community.composer.title')}>
        <LoadingState />
      </DetailScreen>
    );
  }

  const { values } = draft;
  const isDraftUnrelated =
    values && siteName && (values.siteName !== siteName || values.board !== board);
  if (isDraftUnrelated && !isDraftAccepted) {
    const choices = (
      <>
        <Button
          size="large"
          label={t('community.draft.resume')}
          onPress={() => setIsDraftAccepted(true)}
        />
        <Button
          variant="dangerText"
          label={t('community.draft.startOver')}
          onPress={() => draft.confirmDiscard(values.photoNames)}
        />
      </>
    );
    return (
      <DetailScreen title={t('community.composer.title')} scrollable footer={choices}>
        <EmptyState
          icon={FilePen}
          title={t('community.draft.conflict')}
          message={values.title || values.siteName}
        />
      </DetailScreen>
    );
  }

  // The key resets the form when the stored draft is discarded.
  return (
    <DraftEditor
      key={values || draft.isUnreadable ? 'stored' : 'blank'}
      draft={draft}
      blankValues={createFormValues({ board, siteName })}
      privateSiteName={isSiteNamePrivate ? siteName : undefined}
    />
  );
}
