import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CopyButton } from '@/components/CopyButton';
import { AppText, Card, Divider } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppSelector } from '@/lib/redux';
import { selectSession } from '@/lib/session';
import { spacing } from '@/theme';

/** The signed-in member's nickname and recovery code, with a button that copies the code. */
export function CredentialsCard(): ReactNode {
  const { t } = useTranslation();
  const session = useAppSelector(selectSession);
  if (!session) return null;

  return (
    <Card padding="large">
      <AppText variant="label" color="textSecondary">
        {t('auth.nickname.label')}
      </AppText>
      <AppText variant="title" selectable>
        {session.member.nickname}
      </AppText>
      <Divider />
      <AppText variant="label" color="textSecondary">
        {t('auth.recoveryCode.label')}
      </AppText>
      <AppText
        variant="title"
        color="primary"
        selectable
        style={styles.code}
        testID="recovery-code"
      >
        {session.recoveryCode}
      </AppText>
      <CopyButton text={session.recoveryCode} label={t('auth.recoveryCode.copy')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { marginBottom: spacing.sm },
});
