import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, sizes, spacing } from '@/theme';

const TOOLS = [
  { name: 'unpaid', route: 'UnpaidWages', Icon: HandCoins },
  { name: 'statistics', route: 'WorkStatistics', Icon: ChartColumn },
  { name: 'statement', route: 'WorkStatement', Icon: ReceiptText },
  { name: 'backup', route: 'WorkLogBackup', Icon: HardDriveDownload },
] as const;

/** The labelled icons in the title bar. Like tab labels, they barely follow the font scale. */
export function ToolLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return TOOLS.map(({ name, route, Icon }) => (
    <Touchable
      key={name}
      onPress={() => navigation.navigate(route)}
      style={styles.link}
      testID={`work-log-open-${name}`}
    >
      <Icon size={iconSizes.md} color={colors.primary} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
        {t(`workLog.${name}.shortTitle`)}
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
