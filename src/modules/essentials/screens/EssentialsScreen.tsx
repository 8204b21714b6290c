import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card, DetailScreen, ScreenScrollView } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { MemberOnly } from '@/modules/auth';
import { colors, iconSizes, radii, spacing } from '@/theme';

import { type EssentialCategory, getCategoryOptions } from '../categories';
import { CommissionNotice } from '../components/CommissionNotice';

const MIN_TILE_WIDTH = 120;

const CATEGORY_ICONS: Record<EssentialCategory, LucideIcon> = {
  shoes: Footprints,
  gloves: Hand,
  workwear: Shirt,
  summer: Sun,
  other: HardHat,
};

export function EssentialsScreen({ navigation }: ScreenProps<'Essentials'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <DetailScreen title={t('essentials.title')}>
      <MemberOnly>
        <ScreenScrollView>
          <CommissionNotice />
          <View style={styles.grid}>
            {getCategoryOptions(t).map(({ value: category, label }) => {
              const Icon = CATEGORY_ICONS[category];
              return (
                <Card
                  key={category}
                  onPress={() => navigation.navigate('EssentialItems', { category })}
                  style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
                  testID={`essentials-category-${category}`}
                >
                  <View style={styles.icon}>
                    <Icon size={iconSizes.xl} color={colors.primary} />
                  </View>
                  <AppText variant="bodyStrong" align="center">
                    {label}
                  </AppText>
                </Card>
              );
            })}
          </View>
        </ScreenScrollView>
      </MemberOnly>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, alignItems: 'center' },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
});
