import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import { Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useIsSuspended } from '@/lib/session';
import { spacing } from '@/theme';

import { useOpenComposer } from '../hooks/useOpenComposer';

export function SiteActions({ siteName }: { siteName: string }): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  if (useIsSuspended()) return <SuspensionNotice />;

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('sites.detail.askQuestion')}
        onPress={() => openComposer({ board: 'qna', siteName })}
        style={styles.button}
      />
      <Button
        label={t('sites.detail.writeReview')}
        onPress={() => openComposer({ board: 'review', siteName })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
