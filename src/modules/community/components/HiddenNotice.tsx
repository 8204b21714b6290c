import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import type { Comment, Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

/** Tells an author or a moderator why `content` is hidden. Renders nothing for visible content. */
export function HiddenNotice({ content }: { content: Post | Comment }): ReactNode {
  const { t } = useTranslation();
  if (content.status !== 'hidden') return null;

  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title={t('community.hidden.title')}
      message={t(`community.hidden.reasons.${content.hiddenReason ?? 'other'}`)}
    />
  );
}
