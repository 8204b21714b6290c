import { getKoreaDate } from '../../src/lib/korea-time';
import { buildEntry } from '../../src/modules/work-log/__tests__/buildEntry';

const NICKNAME = '새벽첫차타고나가는일꾼들';
const SITE_NAME = ''.padEnd(60, '한결종합건설 고덕국제화계획지구 신축공사 ');
const TITLE = ''.padEnd(60, '처음 가는 분들은 끝까지 읽어 보세요 ');
const MAX_PAY_WON = 2_000_000;

/** Two entries on one day, with the longest site name and the highest pay. */
export function buildLongEntries() {
  return [true, false].map((isPaid) =>
    buildEntry({
      date: getKoreaDate(Date.now()),
      site: SITE_NAME,
      workedMinutes: 695,
      manDays: 1.375,
      payWon: MAX_PAY_WON,
      deductionType: 'dailyWorker',
      isPaid,
      memo: TITLE.repeat(5),
    }),
  );
}

/** Runs `visitScreens` as a member whose nickname and review are as long as the limits allow. */
export async function withLongContentMember(server, visitScreens) {
  const member = await server.registerMember(NICKNAME);
  try {
    const { data: post } = await member.http.post('/posts', {
      board: 'review',
      title: TITLE,
      body: 'ㅋ'.repeat(200),
      siteName: SITE_NAME,
      industry: 'manufacturing',
      rating: 1,
      payWon: MAX_PAY_WON,
      paidOnTime: false,
      safetyGearProvided: false,
    });
    await member.http.post('/comments', { postId: post.id, body: 'W'.repeat(100) });
    await visitScreens(member);
  } finally {
    await member.http.delete('/me', { params: { deletePosts: true } });
  }
}
