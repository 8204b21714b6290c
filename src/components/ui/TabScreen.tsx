import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { ScreenFrame, type TitledScreenProps } from './ScreenFrame';

/** The root screen of a tab. */
export function TabScreen({ title, actions, ...frameProps }: TitledScreenProps): ReactNode {
  const titleBar = (
    <View style={styles.titleBar}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );

  return <ScreenFrame isAboveTabBar titleBar={titleBar} {...frameProps} />;
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
