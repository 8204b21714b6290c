import { Component, type ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { ErrorState } from './ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return <ErrorState message={t('common.crash.message')} onRetry={onRetry} />;
}

/** Replaces a screen that threw with a Retry action. The store and its queue keep running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
