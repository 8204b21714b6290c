import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isServerUnavailable } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import type { QueryState } from '@/lib/server-data';
import { iconSizes, spacing, tones } from '@/theme';

import { AppText, Button, PinnedBar } from './ui';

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
    <PinnedBar aria-live="polite" style={styles.bar} testID="offline-banner">
      <WifiOff size={iconSizes.sm} color={tones.warning.text} />
      <View style={styles.texts}>
        <AppText variant="label" style={styles.text}>
          {isOnline ? cause : t('common.offline')}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {t('common.savedAt', { time: formatKoreaTime(savedAt, 'monthDayTime', language) })}
        </AppText>
      </View>
      {isOnline && (
        <Button variant="text" size="small" label={t('common.retry')} onPress={query.refresh} />
      )}
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: tones.warning.fill,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { color: tones.warning.text },
});
