import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { colors, iconSizes, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 88;
/** Above this font scale, the decorative icon is omitted so that long words fit on a line. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

interface RowProps extends RowContentProps {
  /** `plain` has no card of its own, for rows inside a card or sheet. */
  variant?: 'card' | 'plain';
  disabled?: boolean;
  testID?: string;
}

interface ListRowProps extends RowProps {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function ListRow({
  value,
  trailing,
  onPress,
  variant = 'card',
  disabled,
  accessibilityLabel,
  testID,
  ...contentProps
}: ListRowProps): ReactNode {
  const rowStyle = [styles.row, styles[variant]];
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <AppText variant="bodySmall" color="textSecondary">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </RowContent>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
      testID={testID}
    >
      {content}
      {!contentProps.destructive && (
        <ChevronRight size={iconSizes.md} color={colors.borderStrong} />
      )}
    </Touchable>
  );
}

/** The whole row is the switch's touch target and its only accessibility element. */
export function SwitchRow({
  value,
  onValueChange,
  variant = 'card',
  disabled,
  testID,
  ...contentProps
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, styles[variant]]}
      testID={testID}
    >
      <RowContent {...contentProps} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    </Touchable>
  );
}

/** `children` wrap below the title when they would leave it less than `MIN_TITLE_WIDTH`. */
function RowContent({
  title,
  subtitle,
  icon: Icon,
  destructive,
  children,
}: PropsWithChildren<RowContentProps>): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <>
      {Icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && (
        <Icon size={iconSizes.lg} color={destructive ? colors.error : colors.primary} />
      )}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" color={destructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodySmall" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  plain: { minHeight: sizes.field, paddingVertical: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  switch: { pointerEvents: 'none' },
});
