import { z } from 'zod';

import type { Post } from '@/lib/api';
import type { Translate } from '@/lib/i18n';
import { INDUSTRIES } from '@/lib/industries';
import { formatInteger, parseWon } from '@/lib/money';
import { hasLengthBetween, normalizeText } from '@/lib/text';
import type { WriteOf } from '@/lib/write-queue';

import { type Board, BOARDS, hasSiteField } from './boards';

export const MAX_PHOTO_COUNT = 5;
export const TITLE_LENGTH = { min: 2, max: 60 };
export const BODY_LENGTH = { min: 10, max: 5000 };
const MAX_SITE_NAME_LENGTH = 60;
const PAY_WON = { min: 10_000, max: 2_000_000 };

/** The shape of the form, which is also the stored format of a draft. */
export const postFormValuesSchema = z.object({
  board: z.enum(BOARDS),
  title: z.string(),
  body: z.string(),
  siteName: z.string(),
  industry: z.enum(INDUSTRIES).nullable(),
  rating: z.number().nullable(),
  paidOnTime: z.boolean().nullable(),
  breaksKept: z.boolean().nullable(),
  safetyGearProvided: z.boolean().nullable(),
  mealProvided: z.boolean().nullable(),
  shuttleProvided: z.boolean().nullable(),
  payWon: z.string(),
  /** The images that an edited post already has on the server. */
  images: z.array(z.object({ id: z.string(), url: z.string() })),
  /** Photos on the phone that have yet to be uploaded. */
  photoNames: z.array(z.string()),
});

export type PostFormValues = z.infer<typeof postFormValuesSchema>;

type PostContent = Omit<WriteOf<'createPost'>['post'], 'board' | 'imageIds'>;

interface Range {
  min: number;
  max: number;
}

function formatRange({ min, max }: Range): Record<keyof Range, string> {
  return { min: formatInteger(min), max: formatInteger(max) };
}

function isValidPay(text: string): boolean {
  const won = parseWon(text);
  return text.trim() === '' || (won !== null && won >= PAY_WON.min && won <= PAY_WON.max);
}

export function createPostFormSchema(t: Translate): typeof postFormValuesSchema {
  return postFormValuesSchema.superRefine((values, context) => {
    const addError = (name: keyof PostFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    if (!hasLengthBetween(values.title, TITLE_LENGTH.min, TITLE_LENGTH.max)) {
      addError('title', t('community.errors.length', formatRange(TITLE_LENGTH)));
    }
    if (!hasLengthBetween(values.body, BODY_LENGTH.min, BODY_LENGTH.max)) {
      addError('body', t('community.errors.length', formatRange(BODY_LENGTH)));
    }
    if (hasSiteField(values.board) && !hasLengthBetween(values.siteName, 0, MAX_SITE_NAME_LENGTH)) {
      addError('siteName', t('community.errors.maxLength', { max: MAX_SITE_NAME_LENGTH }));
    }
    if (values.board !== 'review') return;

    if (values.siteName.trim() === '') addError('siteName', t('community.errors.siteName'));
    if (values.industry === null) addError('industry', t('community.errors.industry'));
    if (values.rating === null) addError('rating', t('community.errors.rating'));
    if (!isValidPay(values.payWon))
      addError('payWon', t('community.errors.pay', formatRange(PAY_WON)));
  });
}

/** Converts a post, a queued write or route parameters to form values without photos. */
export function createFormValues(post: Partial<PostContent> & { board: Board }): PostFormValues {
  return {
    board: post.board,
    title: post.title ?? '',
    body: post.body ?? '',
    siteName: post.siteName ?? '',
    industry: post.industry ?? null,
    rating: post.rating ?? null,
    paidOnTime: post.paidOnTime ?? null,
    breaksKept: post.breaksKept ?? null,
    safetyGearProvided: post.safetyGearProvided ?? null,
    mealProvided: post.mealProvided ?? null,
    shuttleProvided: post.shuttleProvided ?? null,
    payWon: post.payWon ? formatInteger(post.payWon) : '',
    images: [],
    photoNames: [],
  };
}

/** Returns the values for editing `post`, continuing from `failedEdit` if there is one. */
export function createEditFormValues(
  post: Post,
  failedEdit?: WriteOf<'updatePost'>,
): PostFormValues {
  const images = post.imageUrls.flatMap((url, index) => {
    const id = post.imageIds?.[index];
    return id && (!failedEdit || failedEdit.post.imageIds.includes(id)) ? [{ id, url }] : [];
  });
  return {
    ...createFormValues({ ...post, ...failedEdit?.post }),
    images,
    photoNames: failedEdit?.photoNames ?? [],
  };
}

/** Leaves out whatever was entered in fields that the selected board does not show. */
function toPostContent(values: PostFormValues): PostContent {
  const { board, title, body, siteName, payWon, images, photoNames, ...reviewFields } = values;
  return {
    title: normalizeText(title),
    body: normalizeText(body),
    ...(hasSiteField(board) && { siteName: normalizeText(siteName) || null }),
    ...(board === 'review' && { ...reviewFields, payWon: parseWon(payWon) }),
  };
}

export function toCreatePostWrite(values: PostFormValues): WriteOf<'createPost'> {
  return {
    kind: 'createPost',
    post: { board: values.board, ...toPostContent(values) },
    photoNames: values.photoNames,
  };
}

export function toUpdatePostWrite(postId: string, values: PostFormValues): WriteOf<'updatePost'> {
  return {
    kind: 'updatePost',
    postId,
    post: { ...toPostContent(values), imageIds: values.images.map(({ id }) => id) },
    photoNames: values.photoNames,
  };
}
