import type { AuditEntry } from '@/lib/api';
import type { Translate, TranslationKey, Translator } from '@/lib/i18n';
import { formatWon } from '@/lib/money';

export interface AuditDescription {
  title: string;
  details: { label: string; value: string }[];
  /** The post that the entry opens, if it is about a post or comment. */
  postId: string | undefined;
}

export function describeAuditEntry(entry: AuditEntry, translator: Translator): AuditDescription {
  const { t } = translator;
  const { postId, note = '', ...details } = entry.details;
  const week = entry.targetType === 'draw' ? entry.targetId : '';

  return {
    title: translateServerName('audit.actions', entry.action, t),
    details: Object.entries({ week, ...details, note })
      .filter(([, value]) => value !== '')
      .map(([name, value]) => ({
        label: translateServerName('audit.details', name, t),
        value: formatDetail(name, value, translator),
      })),
    postId: typeof postId === 'string' ? postId : undefined,
  };
}

/** A name that a newer server introduced is shown untranslated. */
function translateServerName(group: string, name: string, t: Translate): string {
  return t(`moderation.${group}.${name}` as TranslationKey, { defaultValue: name });
}

function formatDetail(name: string, value: unknown, { t, language }: Translator): string {
  switch (name) {
    case 'reason':
      return translateServerName('reasons', String(value), t);
    case 'duration':
      return translateServerName('durations', String(value), t);
    case 'memberNickname':
      return String(value ?? t('community.deletedUser'));
    case 'amountWon':
      return formatWon(Number(value), language);
    default:
      return Array.isArray(value) ? value.join(', ') : String(value);
  }
}
