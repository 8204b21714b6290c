import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Divider } from '@/components/ui';
import { spacing, type Hue } from '@/theme';

interface ReadingCardProps {
  caption: string;
  title: string;
  badge: { label: string; hue: Hue };
  sections: { label: string; text: string }[];
  testID: string;
}

export function ReadingCard({
  caption,
  title,
  badge,
  sections,
  testID,
}: ReadingCardProps): ReactNode {
  return (
    <Card style={styles.card} testID={testID}>
      <View>
        <AppText variant="bodySmall" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="title">{title}</AppText>
      </View>
      <Badge {...badge} />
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
