import { createTranslator } from '@/lib/i18n';

import { createFakePost } from '../../../../dev/fake-api/communityContent';
import {
  createEditFormValues,
  createFormValues,
  createPostFormSchema,
  toCreatePostWrite,
  toUpdatePostWrite,
} from '../services/postForm';

const schema = createPostFormSchema(createTranslator('en').t);

const review = createFormValues({
  board: 'review',
  title: 'Night shift',
  body: 'Heavy work, but fair.',
  siteName: 'Dongtan Center',
  industry: 'logistics',
  rating: 4,
  paidOnTime: true,
  payWon: 150_000,
});

function getInvalidFields(changes) {
  return schema.safeParse({ ...review, ...changes }).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['a title of 60 emoji', { title: '👷'.repeat(60) }],
  ['a decomposed title of 60 syllables', { title: '한'.repeat(60).normalize('NFD') }],
  ['a body of 5,000 characters', { body: '가'.repeat(5000) }],
  ['no pay', { payWon: ' ' }],
  ['a question without a site', { board: 'qna', siteName: '', rating: null }],
  ['invalid pay on a board without that field', { board: 'free', payWon: 'abc' }],
])('accepts %s', (_description, changes) => {
  expect(getInvalidFields(changes)).toEqual([]);
});

test.each([
  ['a title of one character and spaces', { title: ' a ' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['a body of 9 characters', { body: 'a'.repeat(9) }],
  ['a body of 5,001 characters', { body: 'a'.repeat(5001) }],
  ['a review with a blank site', { siteName: ' ' }],
  ['a site of 61 characters', { siteName: 'a'.repeat(61) }],
  ['a review without an industry', { industry: null }],
  ['a review without a rating', { rating: null }],
  ['pay in units of 10,000 won', { payWon: '15' }],
  ['pay above the maximum', { payWon: '2,000,001' }],
  ['unparsable pay', { payWon: '150.000' }],
])('refuses %s', (_description, changes) => {
  expect(getInvalidFields(changes)).toEqual(Object.keys(changes));
});

test.each(['150000', '150,000', '１５００００', '15만'])('sends the pay %s as 150000', (payWon) => {
  expect(toCreatePostWrite({ ...review, payWon }).post.payWon).toBe(150_000);
});

test('review fields are not sent after switching to the tip-off board', () => {
  expect(toCreatePostWrite({ ...review, board: 'tip' }).post).toEqual({
    board: 'tip',
    title: review.title,
    body: review.body,
  });
});

test('an edit clears the pay and an answer with null', () => {
  const { post } = toUpdatePostWrite('post-1', { ...review, payWon: '', paidOnTime: null });

  expect(post).toMatchObject({ payWon: null, paidOnTime: null });
});

test('a failed edit restores its text, kept images and new photos', () => {
  const post = createFakePost({ imageIds: ['a', 'b'], imageUrls: ['/a.jpg', '/b.jpg'] });
  const failedEdit = { post: { title: 'Edited', imageIds: ['b'] }, photoNames: ['new.jpg'] };

  expect(createEditFormValues(post, failedEdit)).toMatchObject({
    title: 'Edited',
    images: [{ id: 'b', url: '/b.jpg' }],
    photoNames: ['new.jpg'],
  });
});
