import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, ProgressBar, StarRating } from '@/components/ui';
import type { SiteDetail } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatInteger } from '@/lib/money';
import { colors, spacing } from '@/theme';

import { formatReviewCount } from '../services/formatReviewCount';
import { roundRating } from '../services/roundRating';

interface RatingCardProps {
  site: SiteDetail;
}

export function RatingCard({ site }: RatingCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { averageRating, latestReviewAt } = site;
  const reviewCountText = (
    <AppText variant="bodySmall" color="textSecondary">
      {formatReviewCount(site.reviewCount, t)}
    </AppText>
  );

  return (
    <Card testID="site-rating">
      <AppText role="heading" variant="title">
        {site.name}
      </AppText>
      {averageRating === null || latestReviewAt === null ? (
        reviewCountText
      ) : (
        <>
          <View style={styles.figures}>
            <View style={styles.average}>
              <AppText variant="display">{roundRating(averageRating).toFixed(1)}</AppText>
              <StarRating rating={roundRating(averageRating)} />
              {reviewCountText}
            </View>
            <RatingDistribution site={site} />
          </View>
          <Divider />
          <View>
            <AppText variant="bodySmall">
              {t('sites.detail.latestReview', {
                date: formatKoreaTime(latestReviewAt, 'date', language),
              })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('sites.detail.countingRule')}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}

/** Three columns and not five rows, so that every bar has the same length whatever its count. */
function RatingDistribution({ site }: RatingCardProps): ReactNode {
  const { t } = useTranslation();
  const bins = site.ratingCounts.map((count, index) => ({ rating: index + 1, count })).reverse();
  const label = bins
    .map(({ rating, count }) => `${t('common.stars', { count: rating })}: ${count}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.distribution}>
      <View>
        {bins.map(({ rating }) => (
          <AppText key={rating} variant="label">
            {rating}
          </AppText>
        ))}
      </View>
      <View style={styles.bars}>
        {bins.map(({ rating, count }) => (
          <ProgressBar key={rating} fraction={count / site.reviewCount} color={colors.starFill} />
        ))}
      </View>
      <View>
        {bins.map(({ rating, count }) => (
          <AppText key={rating} variant="bodySmall" color="textSecondary" align="right">
            {formatInteger(count)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xs,
  },
  average: { alignItems: 'center', gap: spacing.xs },
  distribution: { flexGrow: 1, flexBasis: 120, flexDirection: 'row', gap: spacing.sm },
  bars: { flex: 1, justifyContent: 'space-around' },
});
