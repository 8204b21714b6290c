import type { ReportInput } from '@/lib/api';

/** Another member's post or comment. */
export interface ContentTarget {
  targetType: ReportInput['targetType'];
  targetId: string;
  /** Null after the author's account was deleted. */
  authorNickname: string | null;
  isHidden?: boolean;
}

export type ActionStep = 'menu' | 'report' | 'hide' | 'suspend';

export interface ActionFormProps {
  target: ContentTarget;
  /** Closes the sheet and shows `message` as a toast. */
  onComplete(message: string): void;
}
