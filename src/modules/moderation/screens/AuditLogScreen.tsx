import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { AppText, Card, DetailScreen, EmptyState } from '@/components/ui';
import { api, type AuditEntry } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { usePagedQuery } from '@/lib/server-data';
import { colors, iconSizes } from '@/theme';

import { describeAuditEntry } from '../services/describeAuditEntry';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listAuditEntries, {}, { tag: 'moderation' });

  return (
    <DetailScreen title={t('moderation.operator.auditLog')}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditEntryCard entry={item} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}

const AuditEntryCard = memo(function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const { title, details, postId } = describeAuditEntry(entry, translator);
  const moderator = entry.moderatorNickname ?? translator.t('community.deletedUser');

  return (
    <Card onPress={postId ? () => navigation.navigate('PostDetail', { postId }) : undefined}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {moderator} · {formatKoreaTime(entry.createdAt, 'dateTime', translator.language)}
          </AppText>
        </View>
        {postId && <ChevronRight size={iconSizes.md} color={colors.borderStrong} />}
      </View>
      {details.map(({ label, value }) => (
        <AppText key={label} variant="bodySmall" color="textSecondary">
          {label}: <AppText variant="bodySmall">{value}</AppText>
        </AppText>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
