import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Checkbox,
  DetailScreen,
  Field,
  FormTextField,
  Notice,
  SegmentedControl,
  SwitchRow,
  useDiscardGuard,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import { createBirthFormSchema, createBirthFormValues } from '../services/birthFormSchema';
import { parseBirthTime } from '../services/birthTime';
import type { BirthInput } from '../services/computeBirthChart';
import { formatBirthTime } from '../services/formatBirth';

const CALENDARS = ['solar', 'lunar'] as const;
const GENDERS = ['male', 'female'] as const;

interface BirthFormViewProps {
  /** The profile to edit, or null for an empty form. */
  profile: BirthInput | null;
  today: string;
  onSubmit: (profile: BirthInput) => Promise<void>;
  /** Rendered below the fields. */
  children: ReactNode;
}

export function BirthFormView({
  profile,
  today,
  onSubmit,
  children,
}: BirthFormViewProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createBirthFormValues(profile),
    resolver: zodResolver(createBirthFormSchema(t, today)),
  });
  const [calendar, isTimeUnknown, birthTimeText] = useWatch({
    control,
    name: ['calendar', 'isTimeUnknown', 'birthTime'],
  });
  const birthTime = parseBirthTime(birthTimeText);
  useDiscardGuard(formState.isDirty);

  const footer = (
    <Button
      label={t('fortune.form.submit')}
      size="large"
      loading={formState.isSubmitting}
      onPress={handleSubmit(onSubmit)}
    />
  );

  return (
    <DetailScreen title={t('fortune.form.title')} scrollable footer={footer}>
      <Card style={styles.fields}>
        <Controller
          control={control}
          name="calendar"
          rules={{ deps: 'birthDate' }}
          render={({ field }) => (
            <SegmentedControl
              label={t('fortune.form.calendar')}
              options={CALENDARS.map((value) => ({
                value,
                label: t(`fortune.form.calendars.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="birthDate"
          label={t('fortune.form.birthDate')}
          hint={t('fortune.form.birthDateHint')}
          keyboardType="number-pad"
          autoComplete="off"
        />
        {calendar === 'lunar' && (
          <Controller
            control={control}
            name="isLeapMonth"
            rules={{ deps: 'birthDate' }}
            render={({ field }) => (
              <SwitchRow
                variant="plain"
                title={t('fortune.form.leapMonth')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        )}
        {!isTimeUnknown && (
          <FormTextField
            control={control}
            name="birthTime"
            label={t('fortune.form.birthTime')}
            hint={birthTime ? formatBirthTime(birthTime, t) : t('fortune.form.birthTimeHint')}
            keyboardType="number-pad"
            autoComplete="off"
          />
        )}
        <Controller
          control={control}
          name="isTimeUnknown"
          rules={{ deps: 'birthTime' }}
          render={({ field }) => (
            <Checkbox
              label={t('fortune.form.timeUnknown')}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="gender"
          render={({ field, fieldState }) => (
            <Field
              label={t('fortune.form.gender')}
              hint={t('fortune.form.genderHint')}
              error={fieldState.error?.message}
            >
              <SegmentedControl
                label={t('fortune.form.gender')}
                options={GENDERS.map((value) => ({
                  value,
                  label: t(`fortune.form.genders.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </Card>
      <Notice tone="success" icon={Lock} message={t('fortune.form.privacyNote')} />
      {children}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
