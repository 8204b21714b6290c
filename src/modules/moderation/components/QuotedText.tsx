import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import type { ContentText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { colors, radii, spacing } from '@/theme';

const PREVIEW_LENGTH = 200;

interface QuotedTextProps {
  label: string;
  text: ContentText;
}

export function QuotedText({ label, text }: QuotedTextProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const codePoints = Array.from(text.body);
  const isTruncated = !isExpanded && codePoints.length > PREVIEW_LENGTH;

  return (
    <View style={styles.quote}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {text.title !== null && <AppText variant="bodyStrong">{text.title}</AppText>}
      {text.siteName && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('moderation.queue.site', { name: text.siteName })}
        </AppText>
      )}
      <AppText variant="bodySmall">
        {isTruncated ? `${codePoints.slice(0, PREVIEW_LENGTH).join('')}…` : text.body}
      </AppText>
      {isTruncated && (
        <Button
          size="small"
          variant="text"
          label={t('moderation.queue.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
