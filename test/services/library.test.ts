import { readBackup, writeBackup } from '@/core/exchange/backup';
import { DEFAULT_SETTINGS } from '@/core/records/settings';
import { connectInMemory } from '@/dev/node/sqlite';
import { openLibrary } from '@/services/library/library';
import { migrate, NewerDatabaseError } from '@/services/library/migrations';
import { settingsStore } from '@/services/settingsStore';
import { takingTurns } from '@/services/sql';

import { anyChart, anyPersonalPlace, fc } from '../support/arbitraries';
import { TEST_CHART, TEST_PLACE } from '../support/charts';

const chart = (id, change) => ({ ...TEST_CHART, id, name: id, ...change });
const names = async (library, ...query) =>
  (await library.charts.list(...query)).records.map(({ name }) => name);

async function libraryOf(...charts) {
  const sql = await connectInMemory();
  const library = await openLibrary(sql);
  await library.addCharts(charts);
  return { sql, library };
}

test('it sorts, pages, filters by tag, and searches without case or accents', async () => {
  const { library } = await libraryOf(
    chart('Zoë', { localDate: '1950-01-01', updatedAt: 2, tags: ['Family'], notes: '100% sure' }),
    chart('émile', { localDate: '1970-01-01', updatedAt: 1, tags: ['family', 'Clients'], placeName: 'Łódź' }),
    chart("Fay O'Neil", { localDate: '1960-01-01', updatedAt: 3, tags: ['Family friends'] }),
  );
  expect(await names(library)).toEqual(['émile', "Fay O'Neil", 'Zoë']);
  expect(await names(library, { order: 'birth' })).toEqual(['Zoë', "Fay O'Neil", 'émile']);
  expect(await names(library, { order: 'changed' }, { offset: 1, limit: 1 })).toEqual(['Zoë']);
  expect(await names(library, { tag: 'Family' })).toEqual(['émile', 'Zoë']);
  expect(await library.charts.tags()).toEqual(['Clients', 'Family', 'Family friends']);
  const searches = {
    ZOE: ['Zoë'],
    'lodz Em': ['émile'],
    'o’neil': ["Fay O'Neil"],
    '%': ['Zoë'],
    _: [],
    "' OR 1 --": [],
  };
  for (const [search, found] of Object.entries(searches))
    expect(await names(library, { search })).toEqual(found);
});

test('deleting a chart or a place never touches the other', async () => {
  const { library } = await libraryOf(chart('same'), chart('other'));
  await Promise.all(['same', 'other'].map((id) => library.places.save({ ...TEST_PLACE, id })));
  await library.charts.remove('same');
  await library.places.remove('other');
  expect([await names(library), (await library.places.list()).records.map(({ id }) => id)]).toEqual([
    ['other'],
    ['same'],
  ]);
});

test('an unreadable row hides no other, and a restore repairs it', async () => {
  const { sql, library } = await libraryOf(chart('a'), chart('b'), chart('c'));
  await sql.execAsync(
    "UPDATE charts SET localDate = 'soon' WHERE id = 'a'; UPDATE charts SET tags = '[' WHERE id = 'b'",
  );
  expect(await library.charts.list()).toMatchObject({ records: [{ id: 'c' }], unreadable: 2 });
  await library.merge({ charts: [chart('a')], places: [] });
  expect(await names(library)).toEqual(['a', 'c']);
});

test('a write that fails, or is cancelled, part-way leaves the library as it was', async () => {
  const { sql, library } = await libraryOf(chart('kept'));
  await sql.execAsync(`CREATE TRIGGER full BEFORE INSERT ON charts WHEN new.id = '900' BEGIN SELECT RAISE(FAIL, 'disk full'); END;
    CREATE TRIGGER broken BEFORE INSERT ON places BEGIN SELECT RAISE(ROLLBACK, 'disk error'); END`);
  const many = Array.from({ length: 1000 }, (_, index) => chart(String(index)));
  const edit = chart('kept', { name: 'edited', updatedAt: 9999 });
  const cancel = new AbortController();
  await Promise.all([
    expect(library.addCharts(many)).rejects.toThrow('disk full'),
    library.charts.save(chart('saved meanwhile')),
    expect(library.merge({ charts: [edit], places: [TEST_PLACE] })).rejects.toThrow('disk error'),
    expect(
      library.addCharts(many, { signal: cancel.signal, onProgress: () => cancel.abort() }),
    ).rejects.toThrow('Cancelled'),
  ]);
  expect(await names(library)).toEqual(['kept', 'saved meanwhile']);
});

describe('opening', () => {
  test('a newer database is reported and left untouched', async () => {
    const { sql } = await libraryOf(chart('a'));
    await sql.execAsync('PRAGMA user_version = 2');
    const before = sql.export();
    await expect(openLibrary(sql)).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(Buffer.compare(sql.export(), before)).toBe(0);
  });

  test('a file that is no database is reported, and is still that file at the next start', async () => {
    const sql = await connectInMemory(Buffer.alloc(4096, 'x'));
    await expect(openLibrary(sql)).rejects.toThrow('not a database');
    await expect(openLibrary(sql)).rejects.toThrow('not a database');
  });

  test('migrations run once each, in order, and a failed one changes nothing', async () => {
    const sql = await connectInMemory();
    const steps = ['CREATE TABLE t (n)', 'INSERT INTO t VALUES (1)'];
    await migrate(takingTurns(sql), steps.slice(0, 1));
    await migrate(takingTurns(sql), steps);
    await expect(migrate(takingTurns(sql), [...steps, 'DELETE FROM t', 'NONSENSE'])).rejects.toThrow();
    expect(await sql.getAllAsync('SELECT n, user_version FROM t, pragma_user_version', [])).toEqual([
      { n: 1, user_version: 2 },
    ]);
  });
});

describe('backup and restore', () => {
  const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
  const contentOf = async ({ charts, places }) => ({
    charts: byId((await charts.list()).records),
    places: byId((await places.list()).records),
  });

  test('everything comes back exactly, however often it is restored', async () => {
    const distinct = (record) => fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(
        distinct(anyChart),
        distinct(anyPersonalPlace),
        fc.boolean(),
        async (charts, places, showSeconds) => {
          const settings = { ...DEFAULT_SETTINGS, showSeconds };
          const [old, fresh] = [(await libraryOf(...charts)).library, (await libraryOf()).library];
          await Promise.all(places.map(old.places.save));
          const backup = readBackup(writeBackup({ createdAt: 1, ...(await contentOf(old)), settings })).value;
          await fresh.merge(backup);
          expect((await fresh.merge(backup)).charts).toEqual({ added: 0, updated: 0, kept: charts.length });
          expect({ ...(await contentOf(fresh)), settings: backup.settings }).toEqual({
            charts: byId(charts),
            places: byId(places),
            settings,
          });
        },
      ),
      { numRuns: 100 },
    );
  });

  test('the newer edit wins, nothing is deleted, and a toolbar switch is no edit', async () => {
    const { library } = await libraryOf(
      chart('switched'),
      chart('edited', { updatedAt: 3000 }),
      chart('only here'),
    );
    await library.charts.saveView('switched', { houseSystem: 'koch', zodiacMode: 'sidereal' });
    const corrected = ['switched', 'edited'].map((id) =>
      chart(id, { localTime: '12:07:00', updatedAt: 2000 }),
    );
    expect((await library.merge({ charts: corrected, places: [] })).charts).toEqual({
      added: 0,
      updated: 1,
      kept: 1,
    });
    expect((await contentOf(library)).charts.map(({ id, localTime }) => `${id} ${localTime}`)).toEqual([
      'edited 12:00:00',
      'only here 12:00:00',
      'switched 12:07:00',
    ]);
  });

  const text = writeBackup({ createdAt: 1, charts: [TEST_CHART], places: [], settings: DEFAULT_SETTINGS });
  test.each([
    [{ code: 'backupNotJson' }, text.slice(0, -9)],
    [{ code: 'backupForeign' }, '{"charts": []}'],
    [{ code: 'backupNewer', values: { version: 2 } }, text.replace('"version":1', '"version":2')],
    [{ code: 'backupDamaged', values: { where: 'charts › #1 › latitude' } }, text.replace('51.50853', '510')],
  ])('a bad file is refused as %j', (problem, bad) => expect(readBackup(bad).problem).toEqual(problem));
});

test.each([
  [null, {}],
  ['{not json', {}],
  ['[]', {}],
  ['{"orbSet":"classic","ayanamsa":"mine","showChiron":"yes","customOrbs":{}}', { orbSet: 'classic' }],
])('stored settings %s fall back value by value', async (stored, kept) => {
  const defaults = {
    orbSet: 'broad',
    defaultHouseSystem: 'placidus',
    defaultZodiacMode: 'tropical-geocentric',
    ayanamsa: 'lahiri',
    showChiron: true,
    extraPoints: [],
  };
  expect(await settingsStore({ getItem: async () => stored }).load()).toMatchObject({
    ...defaults,
    customOrbs: { trine: { other: 8 } },
    ...kept,
  });
});
