import { z } from 'zod';

import type { Translate } from '@/lib/i18n';
import { hasLengthBetween } from '@/lib/text';

import { ESSENTIAL_CATEGORIES, type EssentialCategory } from '../categories';

const NAME_LENGTH = { minimum: 2, maximum: 60 };
const MAX_URL_LENGTH = 2000;
const HTTPS_URL = /^https:\/\/[^\s/@]+\.[^\s/@]+(?:[/?#]\S*)?$/i;

export interface ItemValues {
  category: EssentialCategory;
  name: string;
  affiliateUrl: string;
  /** A newly picked photo. Null keeps the saved image. */
  photoName: string | null;
}

export function createItemSchema(
  t: Translate,
  hasSavedImage: boolean,
): z.ZodType<ItemValues, ItemValues> {
  return z.object({
    category: z.enum(ESSENTIAL_CATEGORIES),
    name: z
      .string()
      .refine(
        (name) => hasLengthBetween(name, NAME_LENGTH.minimum, NAME_LENGTH.maximum),
        t('essentials.form.nameInvalid', NAME_LENGTH),
      ),
    affiliateUrl: z
      .string()
      .trim()
      .regex(HTTPS_URL, t('essentials.form.linkInvalid'))
      .max(MAX_URL_LENGTH, t('essentials.form.linkTooLong')),
    photoName: z
      .string()
      .nullable()
      .refine(
        (photoName) => hasSavedImage || photoName !== null,
        t('essentials.form.imageRequired'),
      ),
  });
}
