import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMember } from '@/lib/session';

import { useRequireMember } from './SignInProvider';

interface MemberOnlyProps {
  /** What signing in gives on this screen. */
  message?: string;
  children?: ReactNode;
}

/** Renders `children` for a member and a request to sign in for a visitor. */
export function MemberOnly({ message, children }: MemberOnlyProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const requireMember = useRequireMember();
  if (member) return children;

  return (
    <EmptyState
      icon={LockKeyhole}
      title={t('auth.prompt.title')}
      message={message ?? t('auth.prompt.message')}
      action={{ label: t('auth.prompt.action'), onPress: () => requireMember() }}
      testID="sign-in-prompt"
    />
  );
}
