import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';
import { spacing } from '@/theme';

import { useValidDraft, type EntryFormControl } from '../../hooks/useEntryForm';
import { describeEntryWork, joinDetails } from '../../services/formatting';

interface FormFooterProps {
  control: EntryFormControl;
  onSave: () => void;
  onDelete?: () => void;
}

/** Shows what Save will store, because a site chip also fills in fields that are off screen. */
export function FormFooter({ control, onSave, onDelete }: FormFooterProps): ReactNode {
  const { t, language } = useTranslation();
  const { errors, isSubmitted, isSubmitting } = useFormState({ control });
  const draft = useValidDraft(control);

  return (
    <>
      {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      {draft && (
        <View accessible style={styles.summary}>
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.work}>
            {joinDetails([
              formatKoreaTime(draft.date, 'monthDay', language),
              describeEntryWork({ ...draft, shift: null }, t),
            ])}
          </AppText>
          <AppText variant="bodyStrong" weight="bold">
            {formatWon(draft.payWon, language)}
          </AppText>
        </View>
      )}
      {!draft && isSubmitted && (
        <AppText variant="bodySmall" color="error">
          {t('common.apiErrors.validation_failed')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {onDelete && (
          <Button variant="dangerText" size="large" label={t('common.delete')} onPress={onDelete} />
        )}
        <Button
          size="large"
          label={t('common.save')}
          loading={isSubmitting}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  work: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
});
