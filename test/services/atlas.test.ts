import { readFileSync, statSync } from 'node:fs';

import { atlas } from '@/dev/node/bundledData';
import { connectInMemory } from '@/dev/node/sqlite';
import { sqliteAtlas } from '@/services/atlas/atlas';

import { fc } from '../support/arbitraries';
import { referenceRows } from '../support/reference';

const FILE = 'assets/data/atlas.db';
const connection = connectInMemory(readFileSync(FILE));
const label = ({ name, admin1 }) => `${name}, ${admin1}`;

test.each(referenceRows('atlas-queries', false))(
  '“$query” finds $name',
  async ({ query, geonamesId, maxRank }) => {
    const places = await atlas.search(query);
    expect(places.slice(0, Number(maxRank)).map(({ id }) => id)).toContain(Number(geonamesId));
  },
);

test.each([
  ['Paris, TX', 'Paris, Texas'],
  ['paris texas usa', 'Paris, Texas'],
  ['Springfield, MI', 'Springfield, Michigan'],
  ['Portland ME', 'Portland, Maine'],
  ['London, Ont', 'London, Ontario'],
  ['Victoria BC', 'Victoria, British Columbia'],
  ['Reading, Berkshire, England', 'Reading, England'],
  ['Bombay', 'Mumbai, Maharashtra'],
  ['Hanoi', 'Hanoi, Hanoi'],
  ['Frankfurt, Deutschland', 'Frankfurt am Main, Hesse'],
])('“%s” finds %s first', async (query, expected) =>
  expect(label((await atlas.search(query))[0])).toBe(expected),
);

test('it has over 195,000 places in at most 30 MB, with every column of a row', async () => {
  const [{ count }] = await (await connection).getAllAsync('SELECT count(*) AS count FROM places', []);
  expect(count).toBeGreaterThan(195_000);
  expect(statSync(FILE).size).toBeLessThanOrEqual(30e6);
  expect((await atlas.search('Lond'))[0]).toMatchObject({
    id: 2643743,
    name: 'London',
    asciiName: 'London',
    admin1: 'England',
    countryCode: 'GB',
    latitude: 51.50853,
    longitude: -0.12574,
    timezoneId: 'Europe/London',
    population: 8961989,
  });
  expect((await atlas.search('Coyhaique'))[0].timezoneId).toBe('America/Coyhaique');
});

test('it needs two letters, and gives at most 50 places, the largest first', async () => {
  expect(await atlas.search(' L ')).toEqual([]);
  const populations = (await atlas.search('sa')).map(({ population }) => population);
  expect(populations).toHaveLength(50);
  expect(populations).toEqual([...populations].sort((a, b) => b - a));
});

test.each(['%%', 'L_ndon', 'Lon%', '" OR 1=1 --', "qqq'; DROP TABLE place; --", '\\u'])(
  '%s is only text',
  async (query) => {
    expect(await atlas.search(query)).toEqual([]);
  },
);

test('any place is found by its own name with its region', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.integer({ min: 1, max: 195_000 })), async (rank) => {
      const [place] = await (await connection).getAllAsync('SELECT * FROM places WHERE rank = ?', [rank]);
      expect((await atlas.search(`${place.name}, ${place.admin1}`)).map(({ id }) => id)).toContain(place.id);
    }),
    { numRuns: 400 },
  );
});

test('the nearest place is within 25 km, or there is none', async () => {
  expect((await atlas.nearest({ latitude: 48.4, longitude: 9.99 })).name).toBe('Ulm');
  expect(await atlas.nearest({ latitude: 30, longitude: -40 })).toBeNull();
});

test('it opens only when asked, and tries again after an interrupted load', async () => {
  const connect = jest.fn().mockRejectedValueOnce(new Error('interrupted')).mockReturnValue(connection);
  const own = sqliteAtlas(connect);
  expect(connect).not.toHaveBeenCalled();
  await expect(own.search('Oslo')).rejects.toThrow('interrupted');
  expect((await own.search('Oslo'))[0].countryCode).toBe('NO');
});
