import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, radii, spacing } from '@/theme';

import { TopicCard } from './TopicCard';

const STEPS = ['collectEvidence', 'askInWriting', 'callHotline', 'fileComplaint'] as const;

export function UnpaidWagesCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <TopicCard
      icon={HandCoins}
      title={t('laborRights.unpaidWages.title')}
      source={t('laborRights.unpaidWages.source')}
    >
      <AppText>{t('laborRights.unpaidWages.body')}</AppText>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="bodyStrong" color="primaryDark">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.stepText}>
            <AppText variant="bodyStrong">
              {t(`laborRights.unpaidWages.steps.${step}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`laborRights.unpaidWages.steps.${step}.body`)}
            </AppText>
          </View>
        </View>
      ))}
    </TopicCard>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stepNumber: {
    alignItems: 'center',
    minWidth: 24,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  stepText: { flex: 1 },
});
