import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';

import { ListRow, Notice, SectionHeading, useConfirm } from '@/components/ui';
import { useRestoreContentMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { useIsSuspended, useMember } from '@/lib/session';
import { submitWrite } from '@/lib/write-queue';

import { getConfirmOptions } from '../services/confirmations';
import type { ActionFormProps, ActionStep, ContentTarget } from '../types';

interface ActionMenuProps extends ActionFormProps {
  onSelectStep(step: ActionStep): void;
  onBlocked?(target: ContentTarget): void;
}

export function ActionMenu(props: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const isModerator = useMember()?.role === 'moderator';
  const { authorNickname, isHidden } = props.target;

  return (
    <>
      {!isHidden && (
        <ListRow
          variant="plain"
          icon={Flag}
          title={t('moderation.report.action')}
          subtitle={t(isSuspended ? 'moderation.report.suspendedHint' : 'moderation.report.hint')}
          disabled={isSuspended}
          onPress={() => props.onSelectStep('report')}
          testID="content-actions-report"
        />
      )}
      {!isHidden && authorNickname !== null && <BlockRow {...props} nickname={authorNickname} />}
      {isModerator && <ModeratorRows {...props} />}
    </>
  );
}

function BlockRow({
  target,
  nickname,
  onComplete,
  onBlocked,
}: ActionMenuProps & { nickname: string }): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function blockAuthor(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.block.confirmTitle', { nickname }),
      message: t('moderation.block.confirmMessage'),
      confirmLabel: t('moderation.block.submit'),
      destructive: true,
    });
    if (!isConfirmed) return;

    setIsSubmitting(true);
    const block = { targetType: target.targetType, targetId: target.targetId };
    const result = await dispatch(submitWrite({ kind: 'createBlock', block, nickname }));
    setIsSubmitting(false);
    if (result.status === 'refused') {
      setErrorMessage(describeError(result.error));
      return;
    }
    onComplete(t(`moderation.block.${result.status}`, { nickname }));
    onBlocked?.(target);
  }

  return (
    <>
      <ListRow
        variant="plain"
        destructive
        icon={UserX}
        title={t('moderation.block.action', { nickname })}
        subtitle={t('moderation.block.hint')}
        disabled={isSubmitting}
        onPress={blockAuthor}
        testID="content-actions-block"
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </>
  );
}

function ModeratorRows({ target, onComplete, onSelectStep }: ActionMenuProps): ReactNode {
  const { t, describeError } = useTranslation();
  const confirm = useConfirm();
  const [restoreContent, { error, isLoading }] = useRestoreContentMutation();
  const { targetType, targetId } = target;

  async function restoreTarget(): Promise<void> {
    if (!(await confirm(getConfirmOptions('restore', t)))) return;
    const result = await restoreContent({ targetInput: { targetType, targetId } });
    if (!result.error) onComplete(t('moderation.restore.done'));
  }

  return (
    <>
      <SectionHeading title={t('moderation.operator.title')} />
      {target.isHidden && (
        <ListRow
          variant="plain"
          icon={Eye}
          title={t('moderation.restore.action')}
          disabled={isLoading}
          onPress={restoreTarget}
          testID="content-actions-restore"
        />
      )}
      <ListRow
        variant="plain"
        destructive
        icon={EyeOff}
        title={t(target.isHidden ? 'moderation.hide.changeReason' : 'moderation.hide.action')}
        onPress={() => onSelectStep('hide')}
        testID="content-actions-hide"
      />
      {target.authorNickname !== null && (
        <ListRow
          variant="plain"
          destructive
          icon={Ban}
          title={t('moderation.suspend.action')}
          onPress={() => onSelectStep('suspend')}
          testID="content-actions-suspend"
        />
      )}
      {error && <Notice tone="error" message={describeError(error)} />}
    </>
  );
}
