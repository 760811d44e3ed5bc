export const LONDON = { latitude: 51.50853, longitude: -0.12574 };
export const TEST_UT = '1990-06-15T11:00:00Z';

export const TEST_CHART = {
  id: 'test',
  name: 'Test',
  localDate: '1990-06-15',
  localTime: '12:00:00',
  timeKnown: true,
  oldStyle: false,
  tzOffsetAstro: 0,
  dst: true,
  tzCorrectionSeconds: 0,
  dstCorrectionSeconds: 0,
  timezoneId: 'Europe/London',
  placeName: 'London',
  ...LONDON,
  houseSystem: 'placidus',
  zodiacMode: 'tropical-geocentric',
  notes: '',
  tags: [],
  createdAt: 1000,
  updatedAt: 1000,
};

export const TEST_PLACE = {
  id: 'home',
  name: 'Home',
  ...LONDON,
  tzOffsetAstro: 0,
  dst: false,
  source: 'manual',
  createdAt: 1000,
  updatedAt: 1000,
};

/** A record's UT by the documented formula, worked with JavaScript's own calendar. */
export function utOfRecord({ localDate, localTime, tzOffsetAstro, dst, tzCorrectionSeconds }) {
  const seconds = 3600 * (tzOffsetAstro - Number(dst)) + tzCorrectionSeconds;
  return new Date(Date.parse(`${localDate}T${localTime}Z`) + 1000 * seconds)
    .toISOString()
    .replace('.000', '');
}
