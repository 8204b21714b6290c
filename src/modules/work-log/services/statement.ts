import type { Translate, Translator } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';

import { escapeSpreadsheetText, serializeCsv, type CsvCell } from './csv';
import { describeEntryWork, describeTotalWork, formatMonth, joinDetails } from './formatting';
import { computeTotals } from './totals';
import { sortOldestFirst, type WorkEntry } from './workEntry';

const CSV_COLUMNS = [
  'date',
  'site',
  'startTime',
  'endTime',
  'breakMinutes',
  'workedMinutes',
  'manDays',
  'dayRateWon',
  'payWon',
  'deductionType',
  'isPaid',
  'memo',
] as const;

/** Builds a statement for a chat message. It omits memos, because the reader is often the employer. */
export function buildTextStatement(
  month: string,
  entries: readonly WorkEntry[],
  { t, language }: Translator,
): string {
  const totals = computeTotals(entries);
  const summaryLines = [
    t('workLog.statement.heading', { month: formatMonth(month, language) }),
    describeTotalWork(totals, t),
    `${t('workLog.totals.gross')}: ${formatWon(totals.grossWon, language)}`,
    `${t('workLog.totals.unpaid')}: ${formatWon(totals.unpaidWon, language)}`,
  ];
  const entryParagraphs = sortOldestFirst(entries).map((entry) => [
    joinDetails([formatKoreaTime(entry.date, 'monthDayWeekday', language), entry.site]),
    describeEntryWork(entry, t),
    joinDetails([formatWon(entry.payWon, language), describePaidStatus(entry, t)]),
  ]);
  return [summaryLines, ...entryParagraphs].map((lines) => lines.join('\n')).join('\n\n');
}

export function buildCsvStatement(entries: readonly WorkEntry[], t: Translate): string {
  const header = CSV_COLUMNS.map((column) => t(`workLog.statement.columns.${column}`));
  return serializeCsv([header, ...sortOldestFirst(entries).map((entry) => buildCsvRow(entry, t))]);
}

function buildCsvRow(entry: WorkEntry, t: Translate): CsvCell[] {
  const cells = {
    ...entry,
    ...entry.shift,
    site: escapeSpreadsheetText(entry.site),
    deductionType: t(`workLog.deductionTypes.${entry.deductionType}`),
    isPaid: describePaidStatus(entry, t),
    memo: escapeSpreadsheetText(entry.memo),
  };
  return CSV_COLUMNS.map((column) => cells[column] ?? null);
}

function describePaidStatus(entry: WorkEntry, t: Translate): string {
  return t(entry.isPaid ? 'workLog.entry.paid' : 'workLog.entry.unpaid');
}
