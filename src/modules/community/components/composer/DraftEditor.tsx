import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { usePostForm } from '../../hooks/usePostForm';
import type { StoredDraft } from '../../hooks/useStoredDraft';
import { useSubmitPost } from '../../hooks/useSubmitPost';
import { type PostFormValues, toCreatePostWrite } from '../../services/postForm';
import { PostFormView } from './PostFormView';

interface DraftEditorProps {
  draft: StoredDraft;
  /** The values of a form without a draft. */
  blankValues: PostFormValues;
  privateSiteName?: string;
}

/** Edits a new post, which is on disk at all times: as the draft or in the write queue. */
export function DraftEditor({ draft, blankValues, privateSiteName }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm(draft.values ?? blankValues);
  const { hasUnsavedInput, suspendAutosave, resumeAutosave } = useDraftAutosave(
    form,
    draft.isUnreadable ? null : draft.storage,
    blankValues,
  );
  const submitPost = useSubmitPost(form, {
    hasUnsavedInput,
    onQueued: suspendAutosave,
    onRefused: resumeAutosave,
  });

  function renderNotice(): ReactNode {
    const action = {
      label: t('community.draft.startOver'),
      onPress: () => draft.confirmDiscard(form.getValues('photoNames')),
    };
    if (draft.isUnreadable)
      return <Notice tone="error" message={t('community.draft.unreadable')} action={action} />;
    if (hasUnsavedInput) return <Notice tone="warning" message={t('community.draft.saveFailed')} />;
    return draft.values && <Notice message={t('community.draft.restored')} action={action} />;
  }

  return (
    <PostFormView
      title={t('community.composer.title')}
      form={form}
      onSubmit={(values) => submitPost(toCreatePostWrite(values))}
      privateSiteName={privateSiteName}
      notice={renderNotice()}
    />
  );
}
