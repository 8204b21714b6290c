import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

const LOGO_SIZE = 112;

export function WelcomeHeading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Image
        source={require('../../../../assets/splash-icon.png')}
        style={styles.logo}
        aria-hidden
      />
      <AppText role="heading" variant="display">
        {t('common.appName')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
});
