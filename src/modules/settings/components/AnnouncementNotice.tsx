import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useRecentAnnouncement } from '../hooks/useRecentAnnouncement';

export function AnnouncementNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const announcement = useRecentAnnouncement();
  if (!announcement) return null;

  return (
    <Notice
      icon={Megaphone}
      message={announcement.title}
      action={{ label: t('settings.announcements.read'), onPress: () => navigate('Announcements') }}
      testID="announcement-notice"
    />
  );
}
