import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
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
      <ButtonRow>
        {contentStatus === 'hidden' ? (
          <ConfirmedActionButton
            action="restore"
            variant="secondary"
            sendRequest={() => restoreContent(request)}
          />
        ) : (
          <ConfirmedActionButton
            action="dismiss"
            variant="secondary"
            sendRequest={() => dismissReports(request)}
          />
        )}
        {contentStatus === 'hidden' && status === 'open' && (
          <ConfirmedActionButton
            action="keepHidden"
            sendRequest={() => keepContentHidden(request)}
          />
        )}
        {contentStatus === 'visible' && (
          <Button
            size="small"
            variant="outline"
            label={t('moderation.hide.action')}
            onPress={() => openForm('hide')}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        {contentStatus === 'hidden' && (
          <Button
            size="small"
            variant="text"
            label={t('moderation.hide.changeReason')}
            onPress={() => openForm('hide')}
          />
        )}
        {moderationCase.authorNickname !== null && (
          <Button
            size="small"
            variant="dangerText"
            label={t('moderation.suspend.action')}
            onPress={() => openForm('suspend')}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
