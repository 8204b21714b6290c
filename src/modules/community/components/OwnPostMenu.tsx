import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconButton, ListRow, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppSelector } from '@/lib/redux';
import { useIsSuspended } from '@/lib/session';

import { useDeleteContent } from '../hooks/useDeleteContent';
import { selectPostChange } from '../services/queuedContent';

export function OwnPostMenu({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteContent = useDeleteContent();
  const isSuspended = useIsSuspended();
  const change = useAppSelector((state) => selectPostChange(state, postId));
  const [isOpen, setIsOpen] = useState(false);

  function editPost(): void {
    setIsOpen(false);
    navigation.navigate('EditPost', { postId });
  }

  async function deletePost(): Promise<void> {
    setIsOpen(false);
    const isDeleted = await deleteContent({ kind: 'deletePost', postId });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('community.post.actions')}
        onPress={() => setIsOpen(true)}
        testID="post-actions"
      />
      <Sheet
        visible={isOpen}
        title={t('community.post.ownMenuTitle')}
        onClose={() => setIsOpen(false)}
      >
        <ListRow
          variant="plain"
          icon={Pencil}
          title={t('common.edit')}
          disabled={isSuspended || change?.failure === null}
          onPress={editPost}
        />
        <ListRow
          variant="plain"
          icon={Trash}
          title={t('common.delete')}
          destructive
          disabled={change?.write.kind === 'deletePost'}
          onPress={deletePost}
        />
      </Sheet>
    </>
  );
}
