import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Card,
  DetailScreen,
  FormTextField,
  SwitchRow,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';
import { useKoreaDate } from '@/lib/useKoreaDate';
import { spacing } from '@/theme';

import { DateField } from '../components/form/DateField';
import { DeductionFields } from '../components/form/DeductionFields';
import { FormFooter } from '../components/form/FormFooter';
import { PayFields } from '../components/form/PayFields';
import { RecentSiteChips } from '../components/form/RecentSiteChips';
import { ReviewSiteRow } from '../components/form/ReviewSiteRow';
import { SiteNotices } from '../components/form/SiteNotices';
import { TimeFields } from '../components/form/TimeFields';
import { useEntryForm } from '../hooks/useEntryForm';
import { useUndoableChanges } from '../hooks/useUndoableChanges';
import { createEmptyFormValues, createFormValues } from '../services/entryFormValues';
import { describeWorkLogError } from '../services/errorMessages';
import { getMonthOfDate } from '../services/months';
import type { WorkEntry, WorkEntryDraft } from '../services/workEntry';
import { saveEntry, showMonth } from '../services/workLogSlice';

export function WorkEntryFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'WorkEntryForm'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { deleteWithUndo } = useUndoableChanges();
  const today = useKoreaDate();
  const storedEntry = params.entry;
  // Fixed for the life of the form, so that a repeated save cannot add a second entry.
  const [entryId] = useState(() => storedEntry?.id ?? randomUUID());
  const form = useEntryForm(
    storedEntry ? createFormValues(storedEntry) : createEmptyFormValues(params.date ?? today),
  );
  const { control, formState } = form;
  const allowLeave = useDiscardGuard(formState.isDirty, formState.isSubmitting);

  function closeForm(): void {
    if (navigation.isFocused()) {
      allowLeave();
      navigation.goBack();
    }
  }

  async function saveDraft(draft: WorkEntryDraft): Promise<void> {
    try {
      await dispatch(saveEntry({ id: entryId, ...draft }, storedEntry?.date));
    } catch (error) {
      form.setError('root', { message: describeWorkLogError(error, translator) });
      return;
    }
    dispatch(showMonth(getMonthOfDate(draft.date)));
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: t('workLog.entry.saved') });
    closeForm();
  }

  async function deleteStoredEntry(entry: WorkEntry): Promise<void> {
    if (await deleteWithUndo(entry)) {
      closeForm();
    }
  }

  return (
    <DetailScreen
      scrollable
      title={t(storedEntry ? 'workLog.form.editTitle' : 'workLog.form.addTitle')}
      footer={
        <FormFooter
          control={control}
          onSave={form.handleSubmit(saveDraft)}
          onDelete={storedEntry && (() => deleteStoredEntry(storedEntry))}
        />
      }
      testID="work-log-form"
    >
      <DateField
        control={control}
        entryId={entryId}
        hasInitialDate={Boolean(storedEntry ?? params.date)}
      />
      {!storedEntry && <RecentSiteChips form={form} />}
      <FormTextField
        control={control}
        name="site"
        label={t('workLog.form.site')}
        placeholder={t('workLog.form.sitePlaceholder')}
        autoCorrect={false}
      />
      {!storedEntry && <SiteNotices control={control} entryId={entryId} />}
      <Card style={styles.section}>
        <TimeFields control={control} />
      </Card>
      <Card style={styles.section}>
        <PayFields form={form} />
        <Controller
          control={control}
          name="isPaid"
          render={({ field }) => (
            <SwitchRow
              variant="plain"
              title={t('workLog.form.isPaid')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <DeductionFields control={control} entryId={entryId} />
      </Card>
      <FormTextField control={control} name="memo" label={t('workLog.form.memo')} multiline />
      {storedEntry && <ReviewSiteRow site={storedEntry.site} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
