import { getKoreaDate } from '../../src/lib/korea-time';
import { buildEntry } from '../../src/modules/work-log/__tests__/buildEntry';
import { getWeekdayIndex } from '../../src/modules/work-log/services/months';

export const CONSTRUCTION_SITE = '평택 예시건설 2공구';

const DAY_MS = 86_400_000;
const DAY_RATE_WON = 160_000;

/** Weekdays at a construction site and some Saturdays elsewhere, up to and including `now`. */
export function buildYearOfEntries(now = Date.now()) {
  return Array.from({ length: 365 }, (_, ageInDays) => ageInDays).flatMap((ageInDays) => {
    const date = getKoreaDate(now - ageInDays * DAY_MS);
    const weekdayIndex = getWeekdayIndex(date);
    const isDayOff = weekdayIndex === 0 || ageInDays % 9 === 5 || ageInDays % 83 > 72;
    if (isDayOff && ageInDays > 0) return [];

    const manDays = [1, 1, 1.5, 1, 1.25][ageInDays % 5];
    const constructionFields = {
      site: CONSTRUCTION_SITE,
      shift: { startTime: '07:00', endTime: '17:00', breakMinutes: 120 },
      manDays,
      dayRateWon: DAY_RATE_WON,
      payWon: manDays * DAY_RATE_WON,
    };
    return buildEntry({
      date,
      deductionType: 'dailyWorker',
      isPaid: ageInDays > 3 && ageInDays !== 30,
      ...(weekdayIndex !== 6 && constructionFields),
    });
  });
}
