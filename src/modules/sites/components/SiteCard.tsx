import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, StarRating } from '@/components/ui';
import type { Site } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, spacing } from '@/theme';

import { formatReviewCount } from '../services/formatReviewCount';
import { roundRating } from '../services/roundRating';

interface SiteCardProps {
  site: Site;
  /** Defaults to opening the site's page. */
  onSelect?: (site: Site) => void;
}

export const SiteCard = memo(function SiteCard({ site, onSelect }: SiteCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectSite = onSelect ?? (({ id }) => navigation.navigate('SiteDetail', { siteId: id }));

  return (
    <Card onPress={() => selectSite(site)} style={styles.card} testID="site-card">
      <MapPin size={iconSizes.lg} color={colors.primary} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{site.name}</AppText>
        <View style={styles.rating}>
          {site.averageRating !== null && (
            <StarRating rating={roundRating(site.averageRating)} showValue />
          )}
          <AppText variant="bodySmall" color="textSecondary">
            {formatReviewCount(site.reviewCount, t)}
          </AppText>
        </View>
      </View>
      <ChevronRight size={iconSizes.md} color={colors.borderStrong} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
