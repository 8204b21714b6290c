import { z } from 'zod';

import type { AnnouncementInput } from '@/lib/api';
import type { Translate } from '@/lib/i18n';
import { hasLengthBetween } from '@/lib/text';

export function createAnnouncementSchema(
  t: Translate,
): z.ZodType<AnnouncementInput, AnnouncementInput> {
  const createTextSchema = (minimum: number, maximum: number): z.ZodString =>
    z
      .string()
      .refine(
        (text) => hasLengthBetween(text, minimum, maximum),
        t('settings.announcementForm.lengthInvalid', { minimum, maximum }),
      );
  return z.object({ title: createTextSchema(2, 60), body: createTextSchema(10, 5000) });
}
