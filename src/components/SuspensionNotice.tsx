import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { useMember } from '@/lib/session';

import { Notice } from './ui';

/** Explains the read-only state to a suspended member. Renders nothing for anyone else. */
export function SuspensionNotice(): ReactNode {
  const { t, language } = useTranslation();
  const member = useMember();
  if (member?.status !== 'suspended') return null;

  const title = member.suspendedUntil
    ? t('auth.suspension.titleUntil', {
        time: formatKoreaTime(member.suspendedUntil, 'monthDayTime', language),
      })
    : t('auth.suspension.title');
  return (
    <Notice
      tone="warning"
      title={title}
      message={t('auth.suspension.message')}
      testID="suspension-notice"
    />
  );
}
