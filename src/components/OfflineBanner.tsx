import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isServerUnavailable } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import type { QueryState } from '@/lib/server-data';
import { spacing } from '@/theme';

import { Notice } from './ui';

interface OfflineBannerProps {
  query: QueryState<unknown>;
}

/** Says when the data of `query` was saved, for as long as it cannot be refreshed. */
export function OfflineBanner({ query }: OfflineBannerProps): ReactNode {
  const { t, language, describeError } = useTranslation();
  const isOnline = useIsOnline();
  const { error, savedAt } = query;
  if (savedAt === undefined || (isOnline && !error)) return null;

  const cause =
    error && !isServerUnavailable(error) ? describeError(error) : t('common.unreachable');
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        icon={WifiOff}
        title={isOnline ? cause : t('common.offline')}
        message={t('common.savedAt', { time: formatKoreaTime(savedAt, 'monthDayTime', language) })}
        action={isOnline ? { label: t('common.retry'), onPress: query.refresh } : undefined}
        testID="offline-banner"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
