import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Badge, ListRow } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

/** The moderator's entry to the operator screens, with the number of open cases. */
export function OperatorRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useServerQuery(api.endpoints.getModerationSummary, undefined).data?.openCaseCount;

  return (
    <ListRow
      icon={Wrench}
      title={t('moderation.operator.title')}
      trailing={
        count ? <Badge tone="error" label={t('moderation.operator.openCases', { count })} /> : null
      }
      onPress={() => navigate('OperatorHome')}
      testID="more-operator"
    />
  );
}
