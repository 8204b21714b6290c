import { z } from 'zod';

import type { PickedFile } from '@/platform';

import { workEntrySchema, type WorkEntry } from './workEntry';

export const MAX_BACKUP_MEGABYTES = 20;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const BACKUP_FORMAT = 'harupum-work-log';
const BACKUP_VERSION = 1;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});
const bodySchema = z.object({ version: z.literal(BACKUP_VERSION), entries: z.array(z.unknown()) });

export type BackupProblem =
  | {
      code: 'tooLarge' | 'unreadableFile' | 'emptyFile' | 'notBackup' | 'damaged' | 'newerVersion';
    }
  | { code: 'invalidEntry'; entryNumber: number; field: string };

export class InvalidBackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid work log backup: ${JSON.stringify(problem)}`);
  }
}

export function serializeBackup(entries: readonly WorkEntry[], exportedAt: Date): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, entries });
}

/** Returns every entry of `file`, or rejects with InvalidBackupError. An oversized file is not read. */
export async function readBackupFile(file: PickedFile): Promise<WorkEntry[]> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError({ code: 'tooLarge' });
  }
  const text = await file.readText().catch(() => {
    throw new InvalidBackupError({ code: 'unreadableFile' });
  });
  return parseBackup(text);
}

/** Returns every entry of the backup `text`, or throws InvalidBackupError. */
export function parseBackup(text: string): WorkEntry[] {
  // trim() also removes a byte order mark.
  const document = parseJson(text.trim());
  const header = headerSchema.safeParse(document);
  if (!header.success) {
    throw new InvalidBackupError({ code: 'notBackup' });
  }
  if (typeof header.data.version === 'number' && header.data.version > BACKUP_VERSION) {
    throw new InvalidBackupError({ code: 'newerVersion' });
  }
  const body = bodySchema.safeParse(document);
  if (!body.success) {
    throw new InvalidBackupError({ code: 'damaged' });
  }
  return body.data.entries.map(parseEntry);
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new InvalidBackupError({ code: 'emptyFile' });
  }
  try {
    return JSON.parse(text);
  } catch {
    const code = text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup';
    throw new InvalidBackupError({ code });
  }
}

function parseEntry(value: unknown, index: number): WorkEntry {
  const result = workEntrySchema.safeParse(value);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.') || 'entries';
    throw new InvalidBackupError({ code: 'invalidEntry', entryNumber: index + 1, field });
  }
  return result.data;
}
