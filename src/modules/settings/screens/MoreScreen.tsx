import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import { AppText, Badge, Button, ListRow, SectionHeading, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMember } from '@/lib/session';
import { useRequireMember } from '@/modules/auth';
import { OperatorRow } from '@/modules/moderation';
import { useUnreadCount } from '@/modules/notifications';

import { AccountCard } from '../components/AccountCard';
import { AnnouncementNotice } from '../components/AnnouncementNotice';

export function MoreScreen(): ReactNode {
  const { t, language } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const requireMember = useRequireMember();
  const unreadCount = useUnreadCount();

  return (
    <TabScreen title={t('common.tabs.more')} scrollable>
      <AccountCard />
      <SuspensionNotice />
      <AnnouncementNotice />
      {member?.role === 'moderator' && <OperatorRow />}
      <ListRow
        icon={Inbox}
        title={t('notifications.inbox.title')}
        trailing={
          unreadCount > 0 && (
            <Badge tone="success" label={t('settings.more.unread', { count: unreadCount })} />
          )
        }
        onPress={() => requireMember(() => navigate('Inbox'))}
        testID="more-inbox"
      />

      <SectionHeading title={t('settings.more.sections.tools')} />
      <ListRow
        icon={Scale}
        title={t('laborRights.title')}
        onPress={() => navigate('LaborRights')}
        testID="more-labor-rights"
      />
      <ListRow
        icon={ShoppingBag}
        title={t('essentials.title')}
        onPress={() => requireMember(() => navigate('Essentials'))}
        testID="more-essentials"
      />
      <ListRow
        icon={Sparkles}
        title={t('fortune.title')}
        onPress={() => navigate('Fortune')}
        testID="more-fortune"
      />

      <SectionHeading title={t('settings.more.sections.activity')} />
      <ListRow
        icon={MessageSquareText}
        title={t('community.myPosts.title')}
        onPress={() => requireMember(() => navigate('MyPosts'))}
        testID="more-my-posts"
      />
      <ListRow
        icon={UserX}
        title={t('moderation.blockedUsers.title')}
        onPress={() => requireMember(() => navigate('BlockedUsers'))}
        testID="more-blocked-users"
      />

      <SectionHeading title={t('settings.more.sections.settings')} />
      <ListRow
        icon={Bell}
        title={t('notifications.settings.title')}
        onPress={() => requireMember(() => navigate('NotificationSettings'))}
        testID="more-notification-settings"
      />
      <ListRow
        icon={Globe}
        title={t('settings.language.title')}
        value={t(`settings.language.${language}`)}
        onPress={() => navigate('Language')}
        testID="more-language"
      />
      {member && (
        <ListRow
          icon={KeyRound}
          title={t('auth.recoveryCode.label')}
          onPress={() => navigate('RecoveryCode')}
          testID="more-recovery-code"
        />
      )}

      <SectionHeading title={t('settings.more.sections.about')} />
      <ListRow
        icon={Megaphone}
        title={t('settings.announcements.title')}
        onPress={() => navigate('Announcements')}
        testID="more-announcements"
      />
      <ListRow
        icon={ShieldCheck}
        title={t('settings.privacy.title')}
        onPress={() => navigate('Privacy')}
        testID="more-privacy"
      />
      <ListRow
        icon={FileText}
        title={t('auth.terms.termsOfService')}
        onPress={() => navigate('LegalDocument', { document: 'terms' })}
        testID="more-terms"
      />
      <ListRow
        icon={FileLock}
        title={t('auth.terms.privacyPolicy')}
        onPress={() => navigate('LegalDocument', { document: 'privacy' })}
        testID="more-privacy-policy"
      />
      <ListRow
        icon={Database}
        title={t('jobs.credits.title')}
        onPress={() => navigate('DataCredits')}
        testID="more-data-credits"
      />

      {member && (
        <Button
          variant="dangerText"
          label={t('settings.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
          testID="more-delete-account"
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </AppText>
    </TabScreen>
  );
}
