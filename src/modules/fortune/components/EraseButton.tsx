import type { ReactNode } from 'react';

import { Button, useConfirm } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

interface EraseButtonProps {
  /** `delete` erases the profile; `withdraw` erases the consent too. */
  action: 'delete' | 'withdraw';
  onConfirm: () => void;
}

export function EraseButton({ action, onConfirm }: EraseButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function requestConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`fortune.data.${action}Title`),
      message: t(`fortune.data.${action}Message`),
      confirmLabel: t(action === 'delete' ? 'common.delete' : 'fortune.data.withdrawConfirm'),
      destructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button
      label={t(`fortune.data.${action}`)}
      variant="dangerText"
      size="small"
      onPress={requestConfirmation}
    />
  );
}
