import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { atlas } from '@/dev/node/bundledData';

import { utOfRecord } from '../support/charts';
import { fixedZones } from '../support/fixedZones';
import { press, renderApp, screen, sees, type } from '../support/renderApp';

async function typeBirth(fields = {}) {
  const all = {
    Name: 'Ann',
    Date: '15 Jan 1990',
    Time: '2:30 pm',
    Latitude: '40N43',
    Longitude: '74W00',
    Zone: 'UTC-5',
    ...fields,
  };
  for (const [label, text] of Object.entries(all)) await type(label, text);
}

test('a double tap on Save stores one chart, and opens it', async () => {
  const { library } = await renderApp('/', { charts: [] });
  await sees('No charts yet');
  await press('New');
  await typeBirth();
  await sees('+5 (5h west, UTC−5) → 19:30:00 UT');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await sees(/Placidus houses/);
  expect((await library.charts.list()).records.map(utOfRecord)).toEqual(['1990-01-15T19:30:00Z']);
});

test('errors stand by their fields, and a failed write keeps the form open', async () => {
  const { sql } = await renderApp('/chart/new');
  await typeBirth({ Name: ' ', Date: '30 Feb 1990', Latitude: '95', Zone: '5.2' });
  await press('Save');
  for (const error of [
    /A name is needed/,
    /February 1990 has 28 days/,
    /between −90 and 90/,
    /quarter hours/,
  ])
    await sees(error);

  await sql.execAsync('PRAGMA query_only = true');
  await typeBirth();
  await press('Save');
  await sees(/could not be saved.*readonly database/);
  expect(screen.getByDisplayValue('Ann')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderApp('/chart/test');
  await press('Edit');
  await type('Name', 'Changed');
  act(() => router.back());
  await press('Keep editing');
  expect(screen.getByDisplayValue('Changed')).toBeOnTheScreen();
  act(() => router.back());
  await press('Discard');
  expect(screen).toHavePathname('/chart/test');
});

test('with no proposal it asks for the offset', async () => {
  await renderApp('/chart/new', { loadZones: async () => fixedZones(null) });
  await typeBirth({ Zone: '' });
  await sees(/Enter its offset yourself/);
});

test.each([
  ['denied', /permission was denied/],
  ['servicesOff', /services are off/],
  ['timedOut', /no position in time/],
  ['failed', /could not be read/],
  ['found', /accurate to about 12 m/],
])('GPS %s has its message, and the fields stay editable', async (outcome, message) => {
  await renderApp('/chart/new', {
    locate: async () => ({ outcome, latitude: 48.4, longitude: 9.99, accuracyMetres: 11.2 }),
  });
  await press('GPS');
  await sees(message);
  await type('Latitude', '12.5');
  await sees('12°30′00″N');
});

test('with no map, Map Pick says so and still takes pasted coordinates', async () => {
  await renderApp('/chart/new', { readClipboard: async () => '48.4, 9.99' });
  await press('Map');
  await sees('Map needs a connection; use atlas or GPS');
  await press('Paste');
  await sees('48°24′N 9°59′E');
  await press('Confirm');
  expect(await screen.findByDisplayValue(/^Near Ulm/)).toBeOnTheScreen();
});

test('a slow atlas answer never replaces a newer one', async () => {
  const paris = await atlas.search('Paris');
  let answerSlowly;
  const search = jest.fn((query) =>
    query === 'Paris' ? new Promise((resolve) => (answerSlowly = resolve)) : atlas.search(query),
  );
  await renderApp('/chart/new', { atlas: { search } });
  await type('Place', 'Paris');
  await type('Place', 'Tromso');
  await sees('Tromsø');
  await act(async () => {
    answerSlowly(paris);
    await jest.advanceTimersByTimeAsync(100);
  });
  expect([screen.queryAllByText('Paris').length, screen.queryAllByText('Tromsø').length]).toEqual([0, 1]);
});
