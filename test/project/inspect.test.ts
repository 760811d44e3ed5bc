import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LONDON, TEST_UT as ut } from '../support/charts';

const near = (value, digits = 3) => expect.closeTo(value, digits);
const containing = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);

test('the inspect command answers each line in order, and survives a bad one', () => {
  const folder = mkdtempSync(join(tmpdir(), 'cuspwright-'));
  const path = join(folder, 'charts.csv');
  writeFileSync(path, 'name,date,time,place\nAnn,1990-06-15,12:00,London\nBob,1990-02-30,,London');
  const day = { from: '2027-01-01T00:00:00Z', to: '2027-01-02T00:00:00Z' };
  const exchanges = [
    [
      { ask: 'sky', ut },
      { sun: { longitude: near(84.0897) }, vesta: { speed: expect.any(Number) } },
    ],
    [
      { ask: 'houses', ut, ...LONDON, system: 'koch' },
      { systemUsed: 'koch', ascendant: near(164.743953) },
    ],
    [{ ask: 'houses', ut, latitude: 91, longitude: 0 }, { error: expect.stringContaining('latitude') }],
    [{ ask: 'ayanamsa', ut: '1800-01-01T00:00:00Z', name: 'lahiri' }, near(21.062233)],
    [{ ask: 'wheel', ut, ...LONDON, system: 'placidus' }, { sun: near(84.09, -1) }],
    [{ ask: 'places', query: 'Koln' }, containing({ id: 2886242 })],
    [
      {
        ask: 'zone',
        timezoneId: 'America/New_York',
        longitude: -74,
        localDate: '2021-11-07',
        localTime: '01:30:00',
      },
      { ut: '2021-11-07T05:30:00Z', otherUt: '2021-11-07T06:30:00Z' },
    ],
    [
      { ask: 'import', path },
      {
        charts: [{ name: 'Ann', ut, timeKnown: true }],
        problems: [{ line: 3, message: expect.stringContaining('28 days') }],
      },
    ],
    [
      { ask: 'events', ...day },
      [{ ut: expect.stringContaining('2027-01-01T10:15'), kind: 'ingress', body: 'moon' }],
    ],
    [
      { ask: 'transits', natalUt: ut, ...day },
      containing({ transiting: 'sun', aspect: 'square', natal: 'mars' }),
    ],
    [{ ask: 'working', ut, ...LONDON }, { localSiderealHours: near(68.34472623 / 15, 4) }],
  ];
  const input = exchanges.map(([request]) => JSON.stringify(request)).join('\n');
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'dev/inspect/main.ts'], {
    input,
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  expect(output.trim().split('\n').map(JSON.parse)).toMatchObject(exchanges.map(([, answer]) => answer));
});
