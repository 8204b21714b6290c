import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/theme';

interface ParagraphListProps {
  paragraphs: string[];
}

/** A bulleted list. A single paragraph has no bullet. */
export function ParagraphList({ paragraphs }: ParagraphListProps): ReactNode {
  return paragraphs.map((paragraph) => (
    <View key={paragraph} style={styles.row}>
      {paragraphs.length > 1 && (
        <AppText aria-hidden color="textSecondary">
          •
        </AppText>
      )}
      <AppText style={styles.text}>{paragraph}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
