import Calculator from 'lucide-react-native/icons/calculator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, spacing } from '@/theme';

const RULES = [
  { name: 'free', Icon: CircleCheck },
  { name: 'earning', Icon: Ticket },
  { name: 'closing', Icon: Clock },
  { name: 'drawing', Icon: Calculator },
  { name: 'prizes', Icon: Gift },
] as const;

interface RulesSheetProps {
  visible: boolean;
  onClose(): void;
}

export function RulesSheet({ visible, onClose }: RulesSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet visible={visible} title={t('tickets.rules.title')} onClose={onClose}>
      {RULES.map(({ name, Icon }) => (
        <View key={name} style={styles.rule}>
          <Icon size={iconSizes.lg} color={colors.primary} />
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyStrong">
              {t(`tickets.rules.${name}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`tickets.rules.${name}.body`)}
            </AppText>
          </View>
        </View>
      ))}
      <Divider />
      <AppText variant="bodySmall" color="textSecondary">
        {t('tickets.rules.sponsors')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
