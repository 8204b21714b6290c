import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import {
  type ModerationCase,
  useDismissReportsMutation,
  useKeepContentHiddenMutation,
  useRestoreContentMutation,
} from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import type { ActionStep, ContentTarget } from '../types';
import { ConfirmedActionButton } from './ConfirmedActionButton';

export interface FormRequest {
  target: ContentTarget;
  step: ActionStep;
}

export interface CaseActionsProps {
  moderationCase: ModerationCase;
  onOpenForm(request: FormRequest): void;
}

export function CaseActions({ moderationCase, onOpenForm }: CaseActionsProps): ReactNode {
  const { t } = useTranslation();
  const [restoreContent] = useRestoreContentMutation();
  const [dismissReports] = useDismissReportsMutation();
  const [keepContentHidden] = useKeepContentHiddenMutation();
  const { targetType, targetId, contentStatus, status } = moderationCase;
  const request = { targetInput: { targetType, targetId } };
  const openForm = (step: ActionStep): void => onOpenForm({ target: moderationCase, step });

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {contentStatus === 'hidden' ? (
          <ConfirmedActionButton
            action="restore"
            sendRequest={() => restoreContent(request)}
            style={styles.button}
          />
        ) : (
          <ConfirmedActionButton
            action="dismiss"
            sendRequest={() => dismissReports(request)}
            style={styles.button}
          />
        )}
        {contentStatus === 'hidden' && status === 'open' && (
          <ConfirmedActionButton
            action="keepHidden"
            variant="danger"
            sendRequest={() => keepContentHidden(request)}
            style={styles.button}
          />
        )}
        {contentStatus === 'visible' && (
          <Button
            size="small"
            variant="danger"
            label={t('moderation.hide.action')}
            onPress={() => openForm('hide')}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.row}>
        {contentStatus === 'hidden' && (
          <Button
            size="small"
            variant="text"
            label={t('moderation.hide.changeReason')}
            onPress={() => openForm('hide')}
            style={styles.button}
          />
        )}
        {moderationCase.authorNickname !== null && (
          <Button
            size="small"
            variant="dangerText"
            label={t('moderation.suspend.action')}
            onPress={() => openForm('suspend')}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
