import {
  dateOfDayNumber,
  dayNumber,
  fromClockSeconds,
  toClockSeconds,
  toOldStyle,
} from '@/core/time/calendar';
import { clockFromOffsets, unixSecondsAt } from '@/core/time/clock';
import { stepTime } from '@/core/time/stepping';
import { GREENWICH, wallClockOf } from '@/core/zones/site';
import { zones } from '@/dev/node/bundledData';

import { anyUt, fc } from '../support/arbitraries';
import { utOfRecord } from '../support/charts';

test('the calendar agrees with JavaScript’s own, both ways', () => {
  fc.assert(
    fc.property(anyUt, (ut) => {
      const local = { date: ut.slice(0, 10), time: ut.slice(11, 19) };
      expect(toClockSeconds(local)).toBe(Date.parse(ut) / 1000);
      expect(fromClockSeconds(Date.parse(ut) / 1000)).toEqual(local);
      const day = Math.floor(Date.parse(ut) / 86_400_000);
      expect(dayNumber(dateOfDayNumber(day, 'julian'), 'julian')).toBe(day);
    }),
  );
});

test.each([
  ['1870-04-22', '1870-04-10'],
  ['1900-03-13', '1900-02-29'],
  ['1921-06-10', '1921-05-28'],
])('%s is %s Old Style', (date, oldStyle) => expect(toOldStyle(date)).toBe(oldStyle));

test('any offset becomes a quarter-hour zone, a flag and a correction that give the same UT', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -57_600, max: 57_600 }),
      fc.constantFrom(0, 1200, 3600, 7200),
      (standard, saving) => {
        const clock = clockFromOffsets(standard, saving);
        const expected = Date.parse('2000-01-01T12:00Z') / 1000 - standard - saving;
        expect(Number.isInteger(clock.tzOffsetAstro * 4) && Math.abs(clock.tzOffsetAstro) <= 14).toBe(true);
        expect(
          Date.parse(utOfRecord({ localDate: '2000-01-01', localTime: '12:00:00', ...clock })) / 1000,
        ).toBe(expected);
        expect(unixSecondsAt({ date: '2000-01-01', time: '12:00:00' }, clock)).toBe(expected);
      },
    ),
  );
});

describe('stepping', () => {
  function steps(timezoneId, start, unit, ...directions) {
    const wall = wallClockOf(zones, { ...GREENWICH, timezoneId });
    const [date, time] = start.split(' ');
    let cursor = { unixSeconds: wall.unixSecondsAt({ date, time: `${time}:00` }) };
    return directions.map((direction) => {
      cursor = stepTime(cursor, unit, direction, wall);
      return cursor && Object.values(wall.localAt(cursor.unixSeconds)).join(' ').slice(0, 16);
    });
  }

  test('a month from 31 January is February’s last day, and then 31 March', () => {
    expect(steps('Europe/London', '2027-01-31 09:00', 'month', 1, 1, -1)).toEqual([
      '2027-02-28 09:00',
      '2027-03-31 09:00',
      '2027-02-28 09:00',
    ]);
    expect(steps('Europe/London', '2024-02-29 09:00', 'year', 1, -1)).toEqual([
      '2025-02-28 09:00',
      '2024-02-29 09:00',
    ]);
  });

  test('days keep the clock time through a skipped hour, and hours run through a repeated one', () => {
    expect(steps('America/New_York', '2021-03-13 02:30', 'day', 1, 1)).toEqual([
      '2021-03-14 03:30',
      '2021-03-15 02:30',
    ]);
    expect(steps('America/New_York', '2021-11-07 00:30', 'hour', 1, 1, 1)).toEqual([
      '2021-11-07 01:30',
      '2021-11-07 01:30',
      '2021-11-07 02:30',
    ]);
  });

  test('a day that never happened is stepped over, both ways', () => {
    expect(steps('Pacific/Apia', '2011-12-29 12:00', 'day', 1, -1)).toEqual([
      '2011-12-31 12:00',
      '2011-12-29 12:00',
    ]);
  });

  test('it stops at 1800 and 2399', () => {
    expect(steps('Asia/Tokyo', '1800-01-01 00:01', 'minute', -1, -1)).toEqual(['1800-01-01 00:00', null]);
    expect(steps('Asia/Tokyo', '2398-06-01 00:00', 'year', 1, 1)).toEqual(['2399-06-01 00:00', null]);
  });
});
