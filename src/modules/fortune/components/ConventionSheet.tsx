import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const RULES = ['dayBoundary', 'solarTerms', 'clocks', 'unknownTime'] as const;

interface ConventionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function ConventionSheet(props: ConventionSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('fortune.convention.title')} {...props}>
      <AppText color="textSecondary">{t('fortune.convention.introduction')}</AppText>
      {RULES.map((rule) => (
        <View key={rule} accessible>
          <AppText variant="bodyStrong">{t(`fortune.convention.${rule}.title`)}</AppText>
          <AppText variant="bodySmall">{t(`fortune.convention.${rule}.text`)}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
