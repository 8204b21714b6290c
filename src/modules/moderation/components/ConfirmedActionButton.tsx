import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps, useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { type ConfirmedAction, getConfirmOptions } from '../services/confirmations';

interface ConfirmedActionButtonProps extends Pick<
  ButtonProps,
  'variant' | 'style' | 'accessibilityLabel'
> {
  action: ConfirmedAction;
  sendRequest(): { unwrap(): Promise<unknown> };
}

/** Asks for confirmation, sends the request and shows its outcome as a toast. */
export function ConfirmedActionButton({
  action,
  sendRequest,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactNode {
  const { t, describeError } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function runAction(): Promise<void> {
    if (!(await confirm(getConfirmOptions(action, t)))) return;
    setIsSubmitting(true);
    try {
      await sendRequest().unwrap();
      showToast({ message: t(`moderation.${action}.done`) });
    } catch (error) {
      showToast({ message: describeError(error) });
    }
    setIsSubmitting(false);
  }

  return (
    <Button
      size="small"
      variant="outline"
      label={t(`moderation.${action}.action`)}
      loading={isSubmitting}
      onPress={runAction}
      {...buttonProps}
    />
  );
}
