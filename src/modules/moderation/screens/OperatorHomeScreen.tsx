import Ban from 'lucide-react-native/icons/ban';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import Flag from 'lucide-react-native/icons/flag';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { DetailScreen, ListRow, Notice, SectionHeading } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useServerQuery } from '@/lib/server-data';
import { colors, iconSizes } from '@/theme';

const SERVICE_LINKS = [
  { route: 'ManageDraws', icon: Ticket, name: 'draws' },
  { route: 'ManageIncentives', icon: Coins, name: 'incentives' },
  { route: 'ManageEssentials', icon: HardHat, name: 'essentials' },
  { route: 'Announcements', icon: Megaphone, name: 'announcements' },
  { route: 'JobSources', icon: Briefcase, name: 'jobSources' },
  { route: 'AuditLog', icon: ScrollText, name: 'auditLog' },
] as const;

export function OperatorHomeScreen({ navigation }: ScreenProps<'OperatorHome'>): ReactNode {
  const { t, describeError } = useTranslation();
  const summary = useServerQuery(api.endpoints.getModerationSummary, undefined);
  const openCaseCount = summary.data?.openCaseCount ?? 0;

  return (
    <DetailScreen
      title={t('moderation.operator.title')}
      scrollable
      onRefresh={summary.refresh}
      refreshing={summary.isRefreshing}
    >
      {summary.error && (
        <Notice
          tone="warning"
          message={describeError(summary.error)}
          action={{ label: t('common.retry'), onPress: summary.refresh }}
        />
      )}
      <SectionHeading title={t('common.tabs.community')} />
      <ListRow
        icon={Flag}
        title={t('moderation.queue.title')}
        subtitle={summary.data && t('moderation.operator.openCases', { count: openCaseCount })}
        trailing={openCaseCount > 0 && <CircleAlert size={iconSizes.md} color={colors.error} />}
        onPress={() => navigation.navigate('ReportQueue')}
      />
      <ListRow
        icon={Ban}
        title={t('moderation.suspensions.title')}
        subtitle={t('moderation.operator.suspensionsHint')}
        onPress={() => navigation.navigate('Suspensions')}
      />
      <SectionHeading title={t('moderation.operator.service')} />
      {SERVICE_LINKS.map(({ route, icon, name }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`moderation.operator.${name}`)}
          subtitle={t(`moderation.operator.${name}Hint`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </DetailScreen>
  );
}
