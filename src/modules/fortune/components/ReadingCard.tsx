import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider } from '@/components/ui';
import { spacing } from '@/theme';

interface ReadingCardProps {
  caption: string;
  title: string;
  sections: { label: string; text: string }[];
  testID: string;
}

export function ReadingCard({ caption, title, sections, testID }: ReadingCardProps): ReactNode {
  return (
    <Card style={styles.card} testID={testID}>
      <View>
        <AppText variant="bodySmall" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="title">{title}</AppText>
      </View>
      <Divider />
      {sections.map(({ label, text }) => (
        <View key={label} accessible>
          <AppText variant="label" color="primary">
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
