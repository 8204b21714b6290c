import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMember } from '@/lib/session';
import { useRequireMember } from '@/modules/auth';
import { colors, iconSizes, radii, spacing } from '@/theme';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const requireMember = useRequireMember();

  if (!member) {
    return (
      <Card>
        <AppText variant="heading">{t('settings.more.visitorTitle')}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('auth.prompt.message')}
        </AppText>
        <Button
          label={t('auth.prompt.action')}
          onPress={() => requireMember()}
          testID="more-sign-in"
        />
      </Card>
    );
  }
  return (
    <Card style={styles.memberCard}>
      <View style={styles.avatar}>
        <UserRound size={iconSizes.lg} color={colors.primary} />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit testID="more-nickname">
          {member.nickname}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('settings.more.memberSubtitle')}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        color="primary"
        label={t('settings.nickname.title')}
        disabled={member.status === 'suspended'}
        onPress={() => navigation.navigate('ChangeNickname')}
        testID="more-change-nickname"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  memberCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
});
