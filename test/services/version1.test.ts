/** What version 1 stored must open whole in every later release. The files are frozen: never write them again. */
import { readFileSync } from 'node:fs';

import { readBackup } from '@/core/exchange/backup';
import { connectInMemory } from '@/dev/node/sqlite';
import { openLibrary } from '@/services/library/library';
import { settingsStore } from '@/services/settingsStore';

const fixture = (name) => readFileSync(`test/fixtures/version1/${name}`);
const content = JSON.parse(fixture('content.json'));

test('the database', async () => {
  const library = await openLibrary(await connectInMemory(fixture('library.db')));
  expect(await library.charts.list()).toMatchObject({ records: content.charts, unreadable: 0 });
  expect(await library.places.list()).toMatchObject({ records: content.places, unreadable: 0 });
  expect((await library.charts.list({ search: 'atha 東京', tag: 'evenement' })).records).toHaveLength(1);
});

test('the settings', async () => {
  const stored = JSON.parse(fixture('async-storage.json'));
  expect(await settingsStore({ getItem: async (key) => stored[key] }).load()).toMatchObject(content.settings);
});

test('the backup', () => {
  expect(readBackup(fixture('backup.json').toString()).value).toMatchObject(content);
});
