/** The default birth has the pillars 癸亥 壬戌 己丑 乙亥 and backward luck periods from age 7. */
export function buildProfile(overrides = {}) {
  return {
    birthDate: '1983-10-28',
    birthTime: '23:29',
    calendar: 'solar',
    isLeapMonth: false,
    gender: 'male',
    ...overrides,
  };
}
