import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText, Button, Card, Checkbox, DetailScreen, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { onboardingFinished, selectHasFinishedOnboarding } from '@/lib/session';
import { colors, iconSizes, spacing } from '@/theme';

import { closeAuthScreens } from '../services/closeAuthScreens';

const KEY_POINTS = ['anonymous', 'deviceOnly', 'conduct', 'hiring'] as const;

export function TermsConsentScreen({ navigation, route }: ScreenProps<'TermsConsent'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFinishedOnboarding = useAppSelector(selectHasFinishedOnboarding);
  const { control, handleSubmit } = useForm({
    defaultValues: { isAccepted: false },
    resolver: zodResolver(
      z.object({ isAccepted: z.boolean().refine(Boolean, t('auth.terms.acceptError')) }),
    ),
  });

  function browseAsVisitor(): void {
    dispatch(onboardingFinished());
    closeAuthScreens();
  }

  const footer = (
    <>
      <Controller
        control={control}
        name="isAccepted"
        render={({ field, fieldState }) => (
          <Checkbox
            label={t('auth.terms.accept')}
            checked={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            testID="terms-accept"
          />
        )}
      />
      <Button
        size="large"
        label={t('auth.next')}
        onPress={handleSubmit(() => navigation.navigate('ChooseNickname', route.params))}
        testID="terms-next"
      />
      {!hasFinishedOnboarding && (
        <Button
          variant="text"
          label={t('auth.browse')}
          onPress={browseAsVisitor}
          testID="terms-browse"
        />
      )}
    </>
  );

  return (
    <DetailScreen title={t('auth.terms.title')} scrollable footer={footer}>
      <Card>
        {KEY_POINTS.map((keyPoint) => (
          <View key={keyPoint} style={styles.keyPoint}>
            <Check size={iconSizes.md} color={colors.primary} />
            <AppText variant="bodySmall" style={styles.keyPointText}>
              {t(`auth.terms.keyPoints.${keyPoint}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <ListRow
        icon={FileText}
        title={t('auth.terms.termsOfService')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('auth.terms.privacyPolicy')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  keyPoint: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  keyPointText: { flex: 1 },
});
