import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** From 0 to 5; a fraction fills part of a star. */
  rating: number;
  /** The width of one star, in points. */
  size?: number;
  showValue?: boolean;
  testID?: string;
}

interface StarRatingInputProps {
  label: string;
  value: number | null;
  onChange: (rating: number) => void;
  hint?: string;
  error?: string;
  testID?: string;
}

export function StarRating({
  rating,
  size = iconSizes.sm,
  showValue = false,
  testID,
}: StarRatingProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', { rating: Number(rating.toFixed(1)) })}
      style={styles.row}
      testID={testID}
    >
      {STAR_VALUES.map((starValue) => (
        <FractionalStar key={starValue} size={size} fraction={rating - starValue + 1} />
      ))}
      {showValue && (
        <AppText variant="label" weight="bold" style={styles.value}>
          {rating.toFixed(1)}
        </AppText>
      )}
    </View>
  );
}

export function StarRatingInput({
  label,
  value,
  onChange,
  hint,
  error,
  testID,
}: StarRatingInputProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row} testID={testID}>
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={t('common.stars', { count: starValue })}
            aria-checked={starValue === value}
            onPress={() => onChange(starValue)}
            style={styles.target}
          >
            <StarIcon size={iconSizes.xl} isFilled={starValue <= (value ?? 0)} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function FractionalStar({ size, fraction }: { size: number; fraction: number }): ReactNode {
  if (fraction <= 0 || fraction >= 1) return <StarIcon size={size} isFilled={fraction >= 1} />;

  return (
    <View>
      <StarIcon size={size} isFilled={false} />
      <View style={[styles.clip, { width: size * fraction }]}>
        <StarIcon size={size} isFilled />
      </View>
    </View>
  );
}

function StarIcon({ size, isFilled }: { size: number; isFilled: boolean }): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.star : colors.borderStrong}
      fill={isFilled ? colors.starFill : 'none'}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { marginLeft: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clip: { position: 'absolute', overflow: 'hidden' },
});
