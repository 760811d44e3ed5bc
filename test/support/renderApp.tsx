/** Renders the real routes on a phone preset, with real SQLite and data, and stand-ins for the device. */
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/services';
import { atlas, ephemeris, zones } from '@/dev/node/bundledData';
import { connectInMemory } from '@/dev/node/sqlite';
import { openLibrary } from '@/services/library/library';
import { settingsStore } from '@/services/settingsStore';

import { TEST_CHART } from './charts';

export { screen };

export async function renderApp(initialUrl, { charts = [TEST_CHART], settings = {}, ...overrides } = {}) {
  jest.useRealTimers();
  const sql = await connectInMemory();
  const library = await openLibrary(sql);
  await library.addCharts(charts);
  const file = { saveToPhotos: jest.fn(async () => true), share: jest.fn(async () => undefined) };
  let ids = 0;
  const services = {
    openLibrary: async () => library,
    settings: settingsStore({
      getItem: async () => JSON.stringify(settings),
      setItem: async () => undefined,
    }),
    loadEphemeris: async () => ephemeris,
    loadZones: async () => zones,
    atlas,
    watchConnection: () => () => undefined,
    capturePicture: async () => 'png',
    newId: () => `id${++ids}`,
    now: () => Date.parse('2027-01-01T00:00:00Z'),
    MapView: null,
    datePicker: { View: () => null, isDialog: false },
    files: { writeTemporary: jest.fn(async () => file), clearTemporary: jest.fn(async () => undefined) },
    vibrate: () => undefined,
    ...overrides,
  };
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { services, library, sql, file };
}

export async function press(name, role = 'button') {
  const targets = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(targets.at(-1)));
}

export const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
