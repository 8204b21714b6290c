import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import { Button, DetailScreen, Notice, PickerField } from '@/components/ui';
import { type ApiError, getRefusedFields, type Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useIsSuspended } from '@/lib/session';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { useRequireMember } from '@/modules/auth';
import { spacing } from '@/theme';

import type { PostForm } from '../../hooks/usePostForm';
import { BOARDS, hasSiteField } from '../../services/boards';
import type { PostFormValues } from '../../services/postForm';
import { PhotoField } from './PhotoField';
import { ReviewAnswerFields } from './ReviewAnswerFields';
import { ReviewFields } from './ReviewFields';
import { SiteNameField } from './SiteNameField';
import { TipOffReminder } from './TipOffReminder';
import { TitleAndBodyFields } from './TitleAndBodyFields';

/** The fields that can show an error, in display order. */
const FIELD_NAMES = ['siteName', 'industry', 'rating', 'title', 'body', 'payWon'] as const;

interface PostFormViewProps {
  title: string;
  form: PostForm;
  /** Resolves to the refusal, or to null if the post was sent or queued. */
  onSubmit: (values: PostFormValues) => Promise<ApiError | null>;
  /** The published post that is being edited. Its board cannot change. */
  publishedPost?: Post;
  /** The refusal of an earlier attempt, shown when the form opens. */
  initialRefusal?: ApiError | null;
  privateSiteName?: string;
  notice?: ReactNode;
}

/** The screen for writing or editing a post. */
export function PostFormView({
  title,
  form,
  onSubmit,
  publishedPost,
  initialRefusal,
  privateSiteName,
  notice,
}: PostFormViewProps): ReactNode {
  const { t, describeError } = useTranslation();
  const isSuspended = useIsSuspended();
  const requireMember = useRequireMember();
  const scrollRef = useRef<ScrollView>(null);
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const { value: board, onChange: setBoard } = useController({ control, name: 'board' }).field;

  function showRefusal(refusal: ApiError): void {
    const refusedNames = getRefusedFields(refusal, FIELD_NAMES);
    const error = { message: describeError(refusal) };
    if (refusedNames.length === 0) form.setError('root', error);
    for (const name of refusedNames) form.setError(name, error);
  }

  function revealFirstError(): void {
    const name = FIELD_NAMES.find((fieldName) => form.getFieldState(fieldName).invalid);
    if (name === 'industry' || name === 'rating') scrollRef.current?.scrollTo({ y: 0 });
    else if (name) form.setFocus(name);
  }

  async function submitValues(values: PostFormValues): Promise<void> {
    Keyboard.dismiss();
    const refusal = await onSubmit(values);
    if (refusal) showRefusal(refusal);
  }

  const submitForm = useSingleFlight(async () => {
    await form.handleSubmit(submitValues)();
    revealFirstError();
  });

  const showInitialRefusal = useEffectEvent(() => {
    if (initialRefusal) showRefusal(initialRefusal);
  });
  useEffect(() => showInitialRefusal(), []);

  const submitControls = (
    <>
      {errors.root?.message ? <Notice tone="error" message={errors.root.message} /> : null}
      <Button
        size="large"
        label={t(publishedPost ? 'common.save' : 'community.composer.submit')}
        loading={isSubmitting}
        disabled={isPickingPhotos}
        onPress={() => requireMember(submitForm)}
        testID="composer-submit"
      />
    </>
  );

  return (
    <DetailScreen
      title={title}
      scrollable
      scrollRef={scrollRef}
      footer={isSuspended ? <SuspensionNotice /> : submitControls}
      testID="composer"
    >
      <View style={[styles.fields, isSubmitting && styles.locked]}>
        {notice}
        {!publishedPost && (
          <PickerField
            label={t('community.composer.board')}
            options={BOARDS.map((value) => ({ value, label: t(`community.boards.${value}`) }))}
            value={board}
            onChange={setBoard}
            testID="composer-board"
          />
        )}
        {board === 'tip' && <TipOffReminder />}
        {hasSiteField(board) && (
          <SiteNameField
            form={form}
            label={t(
              board === 'review' ? 'community.composer.site' : 'community.composer.optionalSite',
            )}
            privateSiteName={privateSiteName}
          />
        )}
        {board === 'review' && <ReviewFields control={control} />}
        <TitleAndBodyFields form={form} />
        <PhotoField
          form={form}
          isPostHidden={publishedPost?.status === 'hidden'}
          isPicking={isPickingPhotos}
          onPickingChange={setIsPickingPhotos}
        />
        {board === 'review' && <ReviewAnswerFields control={control} />}
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
