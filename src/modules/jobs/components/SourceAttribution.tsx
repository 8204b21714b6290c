import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useOpenPage } from '@/components/useOpenPage';
import { sizes } from '@/theme';

import { ATTRIBUTIONS, type JobProvider } from '../services/attributions';

interface SourceAttributionProps {
  provider: JobProvider;
}

export function SourceAttribution({ provider }: SourceAttributionProps): ReactNode {
  const openPage = useOpenPage();
  const { notice, url } = ATTRIBUTIONS[provider];

  return (
    <Touchable role="link" onPress={() => openPage(url)} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.notice}>
        {notice}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  notice: { textDecorationLine: 'underline' },
});
