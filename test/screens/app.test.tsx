import { fireEvent, waitFor, within } from '@testing-library/react-native';

import { Picture } from '@/components/picture/Picture';
import { NewerDatabaseError } from '@/services/library/migrations';

import { TEST_CHART } from '../support/charts';
import { press, renderApp, screen, sees } from '../support/renderApp';

const CHART_PAGES = {
  '': '24°05′',
  '/edit': /11:00:00 UT/,
  '/aspects': 'Moon trine Pluto',
  '/transits': '1 Jan 2027, 00:00',
  '/timeline': 'Jan 2027 – Dec 2027',
  '/progressions': /solar arc, \+34°51′59″/,
  '/returns': /15 Jun 2027, 10:33/,
  '/partners': 'Choose a second chart',
  '/relocation': /Choose another/,
  '/working': /^04:33:22/,
  '/check': 'Clock time',
  '/analysis': 'Day chart',
  '/compare': /house differs/,
  '/sensitivity': 'Moon moves from house 7 to house 6',
};

test.each([
  ...Object.entries(CHART_PAGES).map(([page, text]) => [`/chart/test${page}`, text]),
  ['/sky', 'Last quarter phase'],
  ['/month', /^New Moon at 17°18′ Capricorn/],
  ['/study', 'Across midnight'],
  ['/exercise?kind=southern&seed=1', 'Exercise: Southern'],
  ['/places', 'No places yet'],
  ['/settings', 'Lahiri'],
  ['/import', 'Choose a file'],
  ['/export', 'Export 1 chart as'],
  ['/backup', 'Share a backup'],
  ['/about', /GeoNames/],
  ['/chart/gone', 'This chart is not in your library'],
  ['/nowhere', 'There is no such page'],
])('%s shows %s', async (url, text) => {
  await renderApp(url);
  await sees(text);
});

test.each(Object.keys(CHART_PAGES).filter((page) => page !== '/partners'))(
  'with no birth time, /chart%s says so and shows no angle',
  async (page) => {
    await renderApp(`/chart/test${page}`, { charts: [{ ...TEST_CHART, timeKnown: false }] });
    await sees(/noon|needs a birth time/);
    expect(screen.queryAllByText(/Ascendant|^H\d+$|Placidus houses.*Natal/)).toEqual([]);
  },
);

test.each([
  [new NewerDatabaseError(), 'Your library is from a newer Cuspwright'],
  [new Error('file is not a database'), /not been changed or replaced.*not a database/],
])('a library that will not open is reported', async (error, message) => {
  await renderApp('/', { openLibrary: () => Promise.reject(error) });
  await sees(message);
});

test('an error in a screen meets the error boundary', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const at = () => {
    throw new Error('broken table');
  };
  await renderApp('/chart/test', { loadEphemeris: async () => ({ at }) });
  await sees(/saved charts are not affected.*broken table/);
  logged.mockRestore();
});

test('a setting that cannot be stored says so', async () => {
  const { services } = await renderApp('/settings');
  services.settings.save = () => Promise.reject(new Error('disk full'));
  await press(/Show seconds/, 'switch');
  await sees(/could not be stored.*disk full/);
});

describe('export', () => {
  async function exportPicture(settings, isAllowed) {
    const { file, services } = await renderApp('/chart/test', { settings });
    file.saveToPhotos.mockResolvedValue(isAllowed);
    await press('Export');
    const picture = await waitFor(() => screen.UNSAFE_getByType(Picture));
    const texts = within(picture).getAllByText(/./, { includeHiddenElements: true });
    const words = texts.map((text) => text.props.children).join('\n');
    fireEvent(texts[0], 'layout');
    await waitFor(() => expect(file.share).toHaveBeenCalledTimes(1));
    expect(services.files.clearTemporary).toHaveBeenCalledTimes(1);
    return { words, name: services.files.writeTemporary.mock.calls[0][0].name };
  }

  test('the picture carries its data, and is saved and shared', async () => {
    const { words } = await exportPicture({}, true);
    expect(words).toMatch(/Test\n15 Jun 1990, 12:00 · Zone \+0.*DST\nLondon.*\n.*Placidus houses · Tropical/);
    await sees('The picture is saved to your photos.');
  });

  test('birth data can be left out, and without permission it only shares', async () => {
    const { words, name } = await exportPicture({ birthDataInPictures: false }, false);
    expect(words + name).not.toMatch(/Test|1990|London|51°/);
    await sees(/can only be shared/);
  });
});
