import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { spacing } from '@/theme';

import { CaseActions, type CaseActionsProps } from './CaseActions';
import { DeadlineNotice } from './DeadlineNotice';
import { QuotedText } from './QuotedText';

export const CaseCard = memo(function CaseCard({
  moderationCase,
  onOpenForm,
}: CaseActionsProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { id, contentStatus, hiddenReason, decisionDueAt, currentText, note, postId } =
    moderationCase;
  const queuedAt = formatKoreaTime(moderationCase.queuedAt, 'monthDayTime', language);

  return (
    // The key resets the state of the children when FlashList recycles the row.
    <Card key={id} style={styles.card} testID={`case-${moderationCase.targetId}`}>
      <View style={styles.header}>
        <View style={styles.author}>
          <AppText variant="bodyStrong">
            {moderationCase.authorNickname ?? t('community.deletedUser')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`moderation.targetTypes.${moderationCase.targetType}`)} · {queuedAt}
          </AppText>
        </View>
        {contentStatus !== 'deleted' && (
          <IconButton
            icon={ChevronRight}
            color="textSecondary"
            label={t('moderation.queue.openPost')}
            onPress={() => navigation.navigate('PostDetail', { postId })}
          />
        )}
      </View>
      <View style={styles.badges}>
        {contentStatus === 'deleted' && <Badge label={t('moderation.queue.deleted')} />}
        {contentStatus === 'hidden' && hiddenReason && (
          <Badge
            tone="error"
            icon={EyeOff}
            label={t('moderation.queue.hiddenFor', {
              reason: t(`moderation.reasons.${hiddenReason}`),
            })}
          />
        )}
        {moderationCase.reasonCounts.map(({ reason, count }) => (
          <Badge
            key={reason}
            tone="warning"
            icon={Flag}
            label={`${t(`moderation.reasons.${reason}`)} ${count}`}
          />
        ))}
        {moderationCase.isAuthorSuspended && (
          <Badge label={t('moderation.queue.authorSuspended')} />
        )}
      </View>
      {decisionDueAt && <DeadlineNotice dueAt={decisionDueAt} />}
      {moderationCase.reportedTexts.map((text, index) => (
        <QuotedText key={index} label={t('moderation.queue.reportedText')} text={text} />
      ))}
      {currentText && <QuotedText label={t('moderation.queue.currentText')} text={currentText} />}
      {note !== '' && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('moderation.queue.note', { note })}
        </AppText>
      )}
      <CaseActions moderationCase={moderationCase} onOpenForm={onOpenForm} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
