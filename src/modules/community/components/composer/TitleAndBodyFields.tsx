import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';
import { countCodePoints } from '@/lib/text';

import type { PostForm } from '../../hooks/usePostForm';
import { BODY_LENGTH, TITLE_LENGTH } from '../../services/postForm';

function formatCounter(text: string, maxLength: number): string {
  return `${formatInteger(countCodePoints(text))}/${formatInteger(maxLength)}`;
}

/** Watches the text here, so that a keystroke re-renders only these two fields. */
export function TitleAndBodyFields({ form }: { form: PostForm }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const [board, title, body] = useWatch({ control, name: ['board', 'title', 'body'] });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('community.composer.postTitle')}
        counter={formatCounter(title, TITLE_LENGTH.max)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
        testID="composer-title"
      />
      <FormTextField
        control={control}
        name="body"
        label={t('community.composer.body')}
        placeholder={t(`community.composer.bodyPlaceholders.${board}`)}
        hint={t('community.composer.bodyHint')}
        counter={formatCounter(body, BODY_LENGTH.max)}
        multiline
        style={styles.body}
        testID="composer-body"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Beyond the maximum the input scrolls itself, which keeps the cursor above the keyboard.
  body: { minHeight: 160, maxHeight: 240 },
});
