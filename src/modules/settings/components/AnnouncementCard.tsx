import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, useConfirm, useToast } from '@/components/ui';
import { type Announcement, useDeleteAnnouncementMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

interface AnnouncementCardProps {
  announcement: Announcement;
  canDelete: boolean;
}

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement: { id, title, body, createdAt },
  canDelete,
}: AnnouncementCardProps): ReactNode {
  const { t, language, describeError } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.announcements.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteAnnouncement({ announcementId: id });
    if (error) showToast({ message: describeError(error) });
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatKoreaTime(createdAt, 'date', language)}
          </AppText>
        </View>
        {canDelete && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('settings.announcements.delete', { title })}
            onPress={confirmDeletion}
          />
        )}
      </View>
      <AppText>{body}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
});
