import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRequireMember } from '@/modules/auth';

export function ReviewSiteRow({ site }: { site: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  function openComposer(): void {
    navigation.navigate('Composer', { board: 'review', siteName: site, isSiteNamePrivate: true });
  }

  return (
    <ListRow
      icon={Star}
      title={t('workLog.form.reviewSite')}
      onPress={() => requireMember(openComposer)}
    />
  );
}
