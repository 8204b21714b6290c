import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button, DetailScreen, Field, FormTextField, Screen, ChipGroup } from '@/components/ui';
import { type Translate, useTranslation } from '@/lib/i18n';
import { toKoreaTime } from '@/lib/korea-time';
import type { ScreenProps } from '@/lib/navigation';
import { spacing } from '@/theme';

import { StepHeading } from '../components/StepHeading';
import { WelcomeHeading } from '../components/WelcomeHeading';
import { type AgeDeclaration, checkAge, parseBirthYear } from '../services/ageGate';

interface AgeValues {
  birthYear: string;
  birthday: 'passed' | 'upcoming' | null;
}

function needsBirthday(birthYearText: string, currentYear: number): boolean {
  const birthYear = parseBirthYear(birthYearText, currentYear);
  return birthYear !== null && checkAge({ birthYear }, currentYear) === 'dependsOnBirthday';
}

function createAgeSchema(t: Translate, currentYear: number): z.ZodType<AgeDeclaration, AgeValues> {
  return z
    .object({ birthYear: z.string(), birthday: z.enum(['passed', 'upcoming']).nullable() })
    .transform((values, context) => {
      function addIssue(fieldName: keyof AgeValues, message: string): never {
        context.addIssue({ code: 'custom', path: [fieldName], message });
        return z.NEVER;
      }

      const birthYear = parseBirthYear(values.birthYear, currentYear);
      if (birthYear === null) return addIssue('birthYear', t('auth.age.formatError'));

      const declaration: AgeDeclaration = { birthYear };
      if (needsBirthday(values.birthYear, currentYear)) {
        if (values.birthday === null) return addIssue('birthday', t('auth.age.birthdayError'));
        declaration.hasBirthdayPassed = values.birthday === 'passed';
      }
      return checkAge(declaration, currentYear) === 'allowed'
        ? declaration
        : addIssue('birthYear', t('auth.apiErrors.underage'));
    });
}

/** The first screen after installation, and the first step when a visitor signs up later. */
export function AgeGateScreen({ navigation }: ScreenProps<'AgeGate'>): ReactNode {
  const { t } = useTranslation();
  const [currentYear] = useState(() => toKoreaTime(Date.now()).getFullYear());
  const [isFirstLaunch] = useState(() => !navigation.canGoBack());
  const scrollRef = useRef<ScrollView>(null);
  const { control, handleSubmit } = useForm<AgeValues, unknown, AgeDeclaration>({
    defaultValues: { birthYear: '', birthday: null },
    resolver: zodResolver(createAgeSchema(t, currentYear)),
  });
  const birthYearText = useWatch({ control, name: 'birthYear' });
  const submit = handleSubmit((declaration) => navigation.navigate('TermsConsent', declaration));

  // On a small screen, an error or the birthday question would otherwise appear out of view.
  const fields = (
    <View onLayout={() => scrollRef.current?.scrollToEnd()} style={styles.fields}>
      <FormTextField
        control={control}
        name="birthYear"
        label={t('auth.age.label')}
        hint={t('auth.age.hint')}
        placeholder={t('auth.age.placeholder')}
        inputMode="numeric"
        testID="age-gate-birth-year"
      />
      {needsBirthday(birthYearText, currentYear) && (
        <Controller
          control={control}
          name="birthday"
          render={({ field, fieldState }) => (
            <Field label={t('auth.age.birthdayQuestion')} error={fieldState.error?.message}>
              <ChipGroup
                options={[
                  { value: 'passed', label: t('auth.age.birthdayPassed') },
                  { value: 'upcoming', label: t('auth.age.birthdayUpcoming') },
                ]}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
    </View>
  );
  const footer = (
    <>
      <Button size="large" label={t('auth.next')} onPress={submit} testID="age-gate-next" />
      <Button
        variant="text"
        label={t('auth.hasAccount')}
        onPress={() => navigation.navigate('SignIn')}
        testID="age-gate-sign-in"
      />
    </>
  );

  return isFirstLaunch ? (
    <Screen scrollable scrollRef={scrollRef} footer={footer}>
      <WelcomeHeading />
      {fields}
    </Screen>
  ) : (
    <DetailScreen title={t('auth.signUp')} scrollable scrollRef={scrollRef} footer={footer}>
      <StepHeading title={t('auth.prompt.signUpTitle')} message={t('auth.prompt.message')} />
      {fields}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
