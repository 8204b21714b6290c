import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, ListRow, StarRating } from '@/components/ui';
import type { Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { colors, iconSizes, spacing } from '@/theme';

import { ANSWER_NAMES } from '../services/boards';

/** The site that a post names and, for a review, its rating and answers. */
export function PostSitePanel({ post }: { post: Post }): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { siteId, siteName, industry, rating, payWon } = post;
  if (!siteName) return null;

  const answeredNames = ANSWER_NAMES.filter((name) => post[name] !== null);

  return (
    <View style={styles.panel}>
      <ListRow
        variant="plain"
        icon={MapPin}
        title={siteName}
        subtitle={industry ? t(`common.industries.${industry}`) : undefined}
        onPress={siteId ? () => navigation.navigate('SiteDetail', { siteId }) : undefined}
        testID="post-site"
      />
      {rating !== null && (
        <View style={styles.review}>
          <StarRating rating={rating} size={iconSizes.md} showValue />
          {answeredNames.length > 0 && (
            <View style={styles.answers}>
              {answeredNames.map((name) =>
                post[name] ? (
                  <Badge
                    key={name}
                    tone="success"
                    icon={Check}
                    label={t(`community.answers.${name}`)}
                  />
                ) : (
                  <Badge
                    key={name}
                    tone="error"
                    icon={X}
                    label={t(`community.negativeAnswers.${name}`)}
                  />
                ),
              )}
            </View>
          )}
          {payWon ? (
            <AppText variant="bodySmall" color="textSecondary">
              {t('community.post.ownPay', { amount: formatWon(payWon, language) })}
            </AppText>
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  review: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
