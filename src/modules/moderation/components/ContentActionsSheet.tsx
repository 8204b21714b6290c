import { type ReactNode, useState } from 'react';

import { Sheet, useConfirmDiscard, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { ActionStep, ContentTarget } from '../types';
import { ActionMenu } from './ActionMenu';
import { HideForm } from './HideForm';
import { ReportForm } from './ReportForm';
import { SuspendForm } from './SuspendForm';

interface ContentActionsSheetProps {
  /** Null closes the sheet. */
  target: ContentTarget | null;
  initialStep?: ActionStep;
  onClose(): void;
  onBlocked?(target: ContentTarget): void;
}

/** Report and block for a member; also hide, restore and suspend for a moderator. */
export function ContentActionsSheet({ target, ...props }: ContentActionsSheetProps): ReactNode {
  return target && <OpenSheet key={target.targetId} target={target} {...props} />;
}

function OpenSheet({
  target,
  initialStep = 'menu',
  onClose,
  onBlocked,
}: ContentActionsSheetProps & { target: ContentTarget }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const [step, setStep] = useState(initialStep);
  const [hasUnsavedNote, setHasUnsavedNote] = useState(false);

  function completeAction(message: string): void {
    onClose();
    showToast({ message });
  }

  async function requestClose(): Promise<void> {
    if (!hasUnsavedNote || (await confirmDiscard())) onClose();
  }

  const formProps = { target, onComplete: completeAction };
  const title =
    step === 'menu' ? t(`moderation.menu.${target.targetType}`) : t(`moderation.${step}.title`);

  return (
    <Sheet visible title={title} onClose={requestClose} testID="content-actions-sheet">
      {step === 'menu' && (
        <ActionMenu {...formProps} onSelectStep={setStep} onBlocked={onBlocked} />
      )}
      {step === 'report' && <ReportForm {...formProps} />}
      {step === 'hide' && <HideForm {...formProps} onUnsavedNoteChange={setHasUnsavedNote} />}
      {step === 'suspend' && <SuspendForm {...formProps} />}
    </Sheet>
  );
}
