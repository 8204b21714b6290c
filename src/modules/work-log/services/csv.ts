export type CsvCell = string | number | null;

/** Without it, Korean Excel decodes the file as CP949. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text that Excel would convert, such as the date 3-1, the number 007 or an account number. */
const CONVERTIBLE_PATTERN = /^\d[\d.,/:%e-]*$/i;

/** Serializes `rows` as RFC 4180 CSV with a byte order mark. */
export function serializeCsv(rows: readonly CsvCell[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(serializeCell).join(',')}\r\n`).join('');
}

/** Prefixes an apostrophe to user-entered `text` that a spreadsheet would evaluate or convert. */
export function escapeSpreadsheetText(text: string): string {
  return FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text) ? `'${text}` : text;
}

function serializeCell(cell: CsvCell): string {
  return typeof cell === 'string' ? `"${cell.replaceAll('"', '""')}"` : String(cell ?? '');
}
