import type { ConfirmOptions } from '@/components/ui';
import type { Translate } from '@/lib/i18n';

/** The moderator actions that take no input, and so ask for confirmation instead. */
export type ConfirmedAction = 'restore' | 'dismiss' | 'keepHidden' | 'lift';

export function getConfirmOptions(action: ConfirmedAction, t: Translate): ConfirmOptions {
  return {
    title: t(`moderation.${action}.confirmTitle`),
    message: t(`moderation.${action}.confirmMessage`),
    confirmLabel: t(`moderation.${action}.action`),
  };
}
