import { getDailyFortune, getDayPillarReading } from '../services/readings';

const CYCLE = Array.from({ length: 60 }, (_, index) => ({
  stemIndex: index % 10,
  branchIndex: index % 12,
}));
const CONSECUTIVE_DATES = Array.from({ length: 61 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);
const EXCLUDED_TOPICS = {
  ko: /투자|주식|코인|부동산|복권|로또|당첨|도박|횡재|질병|치료|수술|보약/,
  en: /\b(invest\w*|stocks|crypto\w*|lotter\w+|gambl\w+|windfall|disease|illness|cure|medicine)\b/i,
};

describe.each(['ko', 'en'])('in language %s', (language) => {
  const readingTexts = CYCLE.flatMap((pillar) =>
    Object.values(getDayPillarReading(pillar, language)),
  );
  const listFortunes = (dayPillar) =>
    CONSECUTIVE_DATES.map((date) => getDailyFortune(dayPillar, date, language));

  test('the 60 day pillars each have a title and four readings, none repeated', () => {
    expect(new Set(readingTexts.filter(Boolean)).size).toBe(60 * 5);
  });

  test('no text mentions medicine, investment or the lottery', () => {
    expect(JSON.stringify([readingTexts, listFortunes(CYCLE[0])])).not.toMatch(
      EXCLUDED_TOPICS[language],
    );
  });

  test("today's headline differs from yesterday's for every day master", () => {
    const repeatedFortunes = CYCLE.slice(0, 10).flatMap((dayPillar) =>
      listFortunes(dayPillar).filter(
        (fortune, index, fortunes) => fortune.headline === fortunes[index - 1]?.headline,
      ),
    );

    expect(repeatedFortunes).toEqual([]);
  });

  test('the ten day masters get ten different headlines on one date', () => {
    const headlines = CYCLE.slice(0, 10).map(
      (dayPillar) => getDailyFortune(dayPillar, '2027-01-08', language).headline,
    );

    expect(new Set(headlines).size).toBe(10);
  });
});

test('a 戊午 day is an Indirect Wealth day for a 甲 day master', () => {
  expect(getDailyFortune(CYCLE[0], '2000-01-01', 'en')).toMatchObject({
    characters: { stem: { hanja: '戊', tenGod: 'indirectWealth' } },
    headline: 'A day to listen for news',
  });
});
