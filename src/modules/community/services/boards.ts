import type { Post } from '@/lib/api';
import type { Hue } from '@/theme';

export type Board = Post['board'];

export const BOARDS = ['review', 'free', 'qna', 'tip'] as const satisfies Board[];

export const BOARD_HUES: Record<Board, Hue> = {
  review: 'green',
  free: 'slate',
  qna: 'blue',
  tip: 'rose',
};

/** The optional yes-or-no fields of a review, in display order. */
export const ANSWER_NAMES = [
  'paidOnTime',
  'breaksKept',
  'safetyGearProvided',
  'mealProvided',
  'shuttleProvided',
] as const satisfies (keyof Post)[];

export type AnswerName = (typeof ANSWER_NAMES)[number];

export function hasSiteField(board: Board): boolean {
  return board === 'review' || board === 'qna';
}
