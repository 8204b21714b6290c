import { createTranslator } from '@/lib/i18n';

import { describeAuditEntry } from '../services/describeAuditEntry';

function describeInKorean(entry) {
  const defaults = { action: 'hide_post', targetType: 'post', targetId: 'post-1', details: {} };
  return describeAuditEntry({ ...defaults, ...entry }, createTranslator('ko'));
}

test('translates the action and reason, and omits an empty note', () => {
  expect(describeInKorean({ details: { reason: 'spam', note: '', postId: 'post-1' } })).toEqual({
    title: '글 숨김',
    details: [{ label: '사유', value: '광고·도배' }],
    postId: 'post-1',
  });
});

test.each([
  [{ amountWon: 50000 }, '50,000원'],
  [{ duration: 'sevenDays' }, '7일'],
  [{ memberNickname: null }, '(탈퇴한 회원)'],
  [{ winningNumbers: [1, 2, 3, 4, 5, 6] }, '1, 2, 3, 4, 5, 6'],
])('formats %j as %s', (details, expectedValue) => {
  expect(describeInKorean({ details }).details[0].value).toBe(expectedValue);
});

test('puts the note last', () => {
  const { details } = describeInKorean({ details: { note: '메일로 접수', reason: 'takedown' } });

  expect(details.map(({ label }) => label)).toEqual(['사유', '메모']);
});

test('names the week of a draw', () => {
  const { details } = describeInKorean({ targetType: 'draw', targetId: '2027-W01' });

  expect(details).toEqual([{ label: '주차', value: '2027-W01' }]);
});

test('shows an unknown action and detail untranslated', () => {
  expect(describeInKorean({ action: 'pin_post', details: { board: 'free' } })).toMatchObject({
    title: 'pin_post',
    details: [{ label: 'board', value: 'free' }],
  });
});
