import type { ReactNode } from 'react';

import { Button, DetailScreen, Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';

interface OperatorFormScreenProps {
  title: string;
  submitLabel: string;
  mutation: { isLoading: boolean; error?: unknown };
  onSubmit(): void;
  children: ReactNode;
}

/** A form with a pinned submit button, above which a failure of `mutation` is shown. */
export function OperatorFormScreen({
  title,
  submitLabel,
  mutation,
  onSubmit,
  children,
}: OperatorFormScreenProps): ReactNode {
  const { t, describeError } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <DetailScreen
      scrollable
      title={title}
      footer={
        <>
          {!isOnline && <Notice tone="warning" message={t('tickets.manage.offline')} />}
          {isOnline && mutation.error !== undefined && (
            <Notice tone="error" message={describeError(mutation.error)} />
          )}
          <Button
            size="large"
            label={submitLabel}
            loading={mutation.isLoading}
            disabled={!isOnline}
            onPress={onSubmit}
            testID="operator-form-submit"
          />
        </>
      }
    >
      {children}
    </DetailScreen>
  );
}
