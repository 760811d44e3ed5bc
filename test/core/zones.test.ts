import { readFileSync } from 'node:fs';

import { savingSeconds, utcOffsetSeconds } from '@/core/time/clock';
import { zones } from '@/dev/node/bundledData';
import { connectInMemory } from '@/dev/node/sqlite';

import { utOfRecord } from '../support/charts';
import { referenceRows } from '../support/reference';

const atlasFile = connectInMemory(readFileSync('assets/data/atlas.db'));
const atlasPlace = async (column, value) =>
  (
    await (
      await atlasFile
    ).getAllAsync(`SELECT * FROM places WHERE ${column} = ? ORDER BY rank LIMIT 1`, [value])
  )[0];
const noonOn = (date) => ({ date, time: '12:00:00' });

test.each(referenceRows('zone-cases', false))('$place on $localDate at $localTime', async (row) => {
  const place = (await atlasPlace('id', Number(row.geonamesId))) ?? {
    latitude: 0,
    longitude: Number(row.longitude),
    timezoneId: row.timezoneId,
  };
  expect(place).toMatchObject({ timezoneId: row.timezoneId, longitude: Number(row.longitude) });

  const { clocks, question, skipped, doubts } = zones.proposalFor(place, {
    date: row.localDate,
    time: row.localTime,
  });
  const [first, second] = clocks.map((clock) => utOfRecord({ ...row, ...clock }));
  expect([first, question === 'repeated' ? second : '']).toEqual([row.utc, row.utcAlternative]);
  expect([utcOffsetSeconds(clocks[0]), savingSeconds(clocks[0])]).toEqual(
    [row.utcOffsetSeconds, row.dstSeconds].map(Number),
  );
  expect(skipped).toBe(row.kind === 'gap');
  if (row.note.includes('WARN') || ['lmt', 'legal-mean-time'].includes(row.kind))
    expect(doubts).not.toEqual([]);
  if (row.note.includes('table value only')) expect(question).not.toBeNull();
});

test.each([
  ['Houston', '1955-07-01', 'localDst', ['otherCity']],
  ['Houston', '1955-01-15', null, ['otherCity']],
  ['Houston', '1943-07-01', null, ['otherCity']],
  ['Houston', '1967-07-01', null, ['otherCity']],
  ['Houston', '1970-07-01', null, []],
  ['Chicago', '1955-07-01', null, []],
  ['Hamburg', '1945-07-01', 'sovietZone', ['otherCity']],
  ['Berlin', '1945-07-01', null, []],
  ['Lyon', '1955-07-01', null, []],
  ['Lyon', '1949-07-01', null, ['otherCity']],
  ['Mumbai', '1952-07-01', null, ['otherCity']],
])('%s on %s asks %s and doubts %j', async (name, date, question, doubts) => {
  expect(zones.proposalFor(await atlasPlace('asciiName', name), noonOn(date))).toMatchObject({
    question,
    doubts,
  });
});

test('an Irish summer is DST, as people say it', async () => {
  expect(
    zones.proposalFor(await atlasPlace('asciiName', 'Dublin'), noonOn('1990-07-01')).clocks,
  ).toMatchObject([{ tzOffsetAstro: 0, dst: true }]);
});

describe('from bare coordinates', () => {
  const zonesAt = (latitude, longitude) => zones.offsetFor(latitude, longitude, noonOn('2020-01-15'));

  test('a border town offers both zones, the nearer first', () => {
    expect(zonesAt(38.88, -6.97).proposals.map(({ timezoneId }) => timezoneId)).toEqual([
      'Europe/Madrid',
      'Europe/Lisbon',
    ]);
  });

  test('the desert is a guess, and the open sea and the pole have none', () => {
    expect(zonesAt(-24.5, 133).remoteKm).toBeGreaterThan(25);
    expect([zonesAt(30, -40), zonesAt(90, 0)]).toEqual([null, null]);
  });

  test('places are found across the date line', () => {
    expect(zonesAt(-16.8, -179.99).proposals[0].timezoneId).toBe('Pacific/Fiji');
  });

  test('with no date it gives the standard offset', () => {
    expect(zones.offsetFor(40.71, -74.01).proposals[0].clocks).toMatchObject([
      { tzOffsetAstro: 5, dst: false },
    ]);
  });
});

test.each(['Mars/Olympus', 'constructor', ''])('“%s” is no zone', (timezoneId) => {
  expect(zones.proposalFor({ latitude: 0, longitude: 0, timezoneId })).toBeNull();
});
