import { flipHemisphere, parseCoordinate, parseCoordinatePair } from '@/core/parse/coordinates';
import { parseDate } from '@/core/parse/date';
import { parseName, parseTags } from '@/core/parse/details';
import { parseUtcOffset, parseZone } from '@/core/parse/offset';
import { parseTime } from '@/core/parse/time';
import { safeFileName } from '@/core/text/fileName';
import { describeProblem } from '@/i18n/format';

import { anyUt, degrees, fc } from '../support/arbitraries';

const outcome = ({ value, problem }) => problem?.code ?? value;
const near = (value) => (typeof value === 'number' ? expect.closeTo(value, 4) : value);
const cases = (table) => Object.entries(table);

describe('dates', () => {
  test.each([
    '1990-06-15',
    '15 Jun 1990',
    'june 15, 1990',
    '15.06.1990',
    '15/6/1990',
    '6/15/1990',
    'Friday, 15th of June 1990',
    '15-JUN-1990',
    '19900615',
    '15061990',
    '１９９０／６／１５',
    '1990/6/15',
    '15. Juni 1990',
    '15 de junio de 1990',
  ])('%s', (text) => expect(parseDate(text)).toEqual({ value: '1990-06-15' }));

  test.each(
    cases({
      '04/07/1985': /day-first or month-first/,
      '15/6/90': /all four digits/,
      '30 February 1990': /February 1990 has 28 days/,
      '1900-02-29': /February 1900 has 28 days/,
      '1799-12-31': /1800 to 2399/,
      '2400-01-01': /1800 to 2399/,
      '1990-13-01': /no month 13/,
      '15 Ju 1990': /not a day, month and year/,
      ' ': /date is needed/,
      '33039': /spreadsheet/,
    }),
  )('%s is refused with its cause', (text, cause) =>
    expect(describeProblem(parseDate(text).problem)).toMatch(cause),
  );

  test('an Old Style date is converted, with its own leap days', () => {
    expect(parseDate('29 Feb 1900', { calendar: 'julian' }).value).toBe('1900-03-13');
    expect(parseDate('1799-12-25', { calendar: 'julian' }).value).toBe('1800-01-05');
  });

  test('a date in any spelling is read rightly, or called ambiguous, but never misread', () => {
    fc.assert(
      fc.property(
        anyUt,
        fc.constantFrom('en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'pt', 'nl'),
        fc.constantFrom('numeric', 'short', 'long'),
        (ut, locale, month) => {
          const date = new Date(ut);
          const text = date.toLocaleDateString(locale, {
            timeZone: 'UTC',
            year: 'numeric',
            day: 'numeric',
            month,
          });
          const isOpen =
            month === 'numeric' && date.getUTCDate() <= 12 && date.getUTCDate() !== date.getUTCMonth() + 1;
          expect(outcome(parseDate(text))).toBe(isOpen ? 'dateAmbiguous' : ut.slice(0, 10));
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('times', () => {
  test.each(
    cases({
      '14:30': '14:30:00',
      '14:30:15': '14:30:15',
      '2:30 pm': '14:30:00',
      '2pm': '14:00:00',
      '14.30': '14:30:00',
      '14h30': '14:30:00',
      1430: '14:30:00',
      '12:00 am': '00:00:00',
      '12:05 P.M.': '12:05:00',
      '00:00': '00:00:00',
      '09h15:30': '09:15:30',
      '9h': '09:00:00',
      noon: '12:00:00',
      '25:00': 'timeHourTooLarge',
      '24:00': 'timeHourTooLarge',
      '13:00 pm': 'timeHourWithMeridiem',
      '10:61': 'sixtyOrMore',
      14.5: 'timeUnreadable',
    }),
  )('%s gives %s', (text, expected) => expect(outcome(parseTime(text))).toBe(expected));

  test('any time on a 12-hour clock is read back', () => {
    fc.assert(
      fc.property(
        anyUt,
        (ut) =>
          void expect(parseTime(new Date(ut).toLocaleTimeString('en-US', { timeZone: 'UTC' })).value).toBe(
            ut.slice(11, 19),
          ),
      ),
    );
  });
});

describe('coordinates', () => {
  test.each(
    cases({
      51.5074: 51.5074,
      '51,5074': 51.5074,
      '51N30': 51.5,
      '51°30′27″N': 51.5075,
      '33s52': -33.86667,
      "40N43'00": 40.71667,
      'S 0 30': -0.5,
      '-0:30': -0.5,
      91: 'latitudeOutOfRange',
      '-51N30': 'signAndLetter',
      '51E30': 'latitudeWrongLetter',
      '51N75': 'sixtyOrMore',
      '51.30.27': 'latitudeUnreadable',
      north: 'latitudeUnreadable',
    }),
  )('latitude %s gives %s', (text, expected) =>
    expect(outcome(parseCoordinate(text, 'latitude'))).toEqual(near(expected)),
  );

  test.each(
    cases({
      '−0.1278': -0.1278,
      '0w08': -0.13333,
      '0.1278 W': -0.1278,
      '074W54:45': -74.9125,
      '10e00': 10,
      181: 'longitudeOutOfRange',
      '10N': 'longitudeWrongLetter',
    }),
  )('longitude %s gives %s', (text, expected) =>
    expect(outcome(parseCoordinate(text, 'longitude'))).toEqual(near(expected)),
  );

  test.each([
    '51.5075, -0.1278',
    '51.5075,-0.1278',
    '(51.5075, −0.1278)',
    '51,5075; -0,1278',
    '51,5075 -0,1278',
    '51°30\'27.0"N 0°07\'40.1"W',
    '51.5075° N, 0.1278° W',
    'https://maps.example/@51.5075,-0.1278,15z',
    'https://maps.example/#map=15/51.5075/-0.1278',
  ])('the pair %s', (text) =>
    expect(parseCoordinatePair(text).value).toEqual({ latitude: near(51.5075), longitude: near(-0.1278) }),
  );

  test.each(['51,5074', 'London', ''])('“%s” is no pair', (text) =>
    expect(outcome(parseCoordinatePair(text))).toBe('pairUnreadable'),
  );

  test('any longitude is read back, and a tap gives its opposite', () => {
    fc.assert(
      fc.property(degrees(-180, 180), fc.boolean(), (value, lettered) => {
        const text = lettered
          ? `${Math.abs(value).toFixed(5)} ${value < 0 ? 'W' : 'e'}`
          : value.toFixed(5).replace('.', ',');
        expect(parseCoordinate(text, 'longitude').value).toBeCloseTo(value, 9);
        expect(parseCoordinate(flipHemisphere(text, 'longitude'), 'longitude').value).toBeCloseTo(-value, 9);
      }),
    );
  });
});

describe('offsets', () => {
  test.each(
    cases({
      '+5': 5,
      5: 5,
      '−5': -5,
      '-5.5': -5.5,
      '-5:30': -5.5,
      '5W': 5,
      '5:30E': -5.5,
      'UTC-5': 5,
      'GMT+1': -1,
      UTC: 0,
      '-0': 0,
      '-5,75': -5.75,
      5.2: 'zoneNotQuarterHour',
      15: 'zoneOutOfRange',
      EST: 'zoneUnreadable',
      '-5W': 'signAndLetter',
    }),
  )('zone %s gives %s', (text, expected) => expect(outcome(parseZone(text))).toBe(expected));

  test.each(
    cases({
      '+5': 18_000,
      5: 18_000,
      '-04:00': -14_400,
      '+0530': 19_800,
      'UTC+0:39:58': 2398,
      '+14:58:41': 53_921,
      Z: 0,
      '5he30': 19_800,
      '0he21:48': 1308,
      '5.30': 'offsetAmbiguous',
      24: 'offsetOutOfRange',
    }),
  )('UTC offset %s gives %s', (text, expected) => expect(outcome(parseUtcOffset(text))).toBe(expected));
});

test('names are 1 to 60 characters, and tags are not repeated', () => {
  expect(['  ', '😀'.repeat(60), 'x'.repeat(61)].map((text) => parseName(text).problem?.code)).toEqual([
    'nameEmpty',
    undefined,
    'nameTooLong',
  ]);
  expect(parseTags('Family, clients;; FAMILY ,').value).toEqual(['Family', 'clients']);
});

test('a name cannot steer a file name', () => {
  expect(safeFileName('../Zoë & "Bo"?#%.png', 'png')).toBe('Zoë-Bo-png.png');
  expect(safeFileName('///', 'txt')).toBe('chart.txt');
});

test('no text makes a parser throw, give NaN, or refuse without a sentence', () => {
  const parsers = [
    parseDate,
    parseTime,
    parseZone,
    parseUtcOffset,
    parseCoordinatePair,
    (text) => parseCoordinate(text, 'latitude'),
  ];
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789 .,:/-+°\'"nsewhap') }),
  );
  fc.assert(
    fc.property(text, (typed) => {
      for (const { value, problem } of parsers.map((parse) => parse(typed))) {
        expect(problem ? describeProblem(problem) : JSON.stringify(value)).not.toMatch(
          /null|NaN|undefined|{{|problems\./,
        );
      }
    }),
    { numRuns: 2000 },
  );
});
