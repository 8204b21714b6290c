/** The longest search keyword that the server accepts. */
export const MAX_KEYWORD_LENGTH = 50;

/** Returns `text` as the server stores it: in NFC and trimmed. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts the code points of the normalized `text`, which is how the server measures length. */
export function countCodePoints(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function hasLengthBetween(text: string, minimum: number, maximum: number): boolean {
  const length = countCodePoints(text);
  return length >= minimum && length <= maximum;
}
