import { PNG } from 'pngjs';

import { aspectEnds, layOutWheel } from '@/core/wheel/layout';

import { expect, test } from './app';
import { TEST_UT } from '../support/charts';
import { castAt } from '../support/reference';

const scene = { inner: castAt(TEST_UT) };
const layout = layOutWheel(scene, 386);
const onWheel = ({ x, y }) => ({ position: { x: 193 + x, y: 193 + y } });

test('a tap selects on the wheel and in the list, and its facts are in view', async ({ app }) => {
  await app.open('/chart/london');
  const wheel = app.find('img', /^Chart wheel.*Moon, 14°48′ Pisces, house 7/);
  const facts = app.find('region', 'Selection');

  await wheel.click(onWheel(layout.rings.flat().find(({ body }) => body === 'moon').marks[0]));
  await expect(facts).toContainText('14°48′06″ Pisces');
  await expect(facts).toBeInViewport({ ratio: 1 });
  await expect(app.find('button', /^Moon,/)).toHaveAttribute('aria-expanded', 'true');
  await expect(wheel.getByTestId('dimmed mars meanNode')).toHaveAttribute('opacity', '0.3');

  await wheel.click(onWheel(layout.houseDrawing.numberMarks[9]));
  await expect(facts).toContainText(/House 10.*Sun.*Jupiter.*Chiron/);

  const [from, to] = aspectEnds({ bodyA: 'moon', bodyB: 'pluto' }, scene, layout);
  await wheel.click(onWheel({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }));
  await expect(facts).toContainText(/Moon trine Pluto.*applying/);
});

test('a double tap or a pinch zooms', async ({ app, page, context }) => {
  await app.open('/chart/london');
  const wheel = app.find('img', /^Chart wheel/);
  const shownSide = async () => Number((await wheel.locator('svg').getAttribute('viewBox')).split(' ')[2]);
  await wheel.dblclick(onWheel({ x: 0, y: 150 }));
  await expect.poll(shownSide).toBeLessThan(200);
  await app.tap('Zoom out');
  await expect.poll(shownSide).toBe(386);

  const devtools = await context.newCDPSession(page);
  const touch = (type, apart) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * apart, y: 250 })),
    });
  await touch('touchStart', 20);
  for (let apart = 30; apart <= 120; apart += 10) await touch('touchMove', apart);
  await expect.poll(shownSide).toBeLessThan(250);
});

test('a cell of the grid selects its aspect', async ({ app }) => {
  await app.open('/chart/london/aspects');
  await app.find('img', /^Aspect grid/).click({ position: { x: 36, y: 36 } });
  await expect(app.find('region', 'Selection')).toContainText(/Sun square Moon.*9°17′/);
});

test('holding an arrow runs time, Now returns, and stepping stops at 2399', async ({ app, page }) => {
  await app.open('/chart/london/transits');
  await app.find('button', 'Forward a day').hover();
  await page.mouse.down();
  await expect(app.text(/Jan 2027/)).toHaveCount(0);
  await page.mouse.up();
  await app.tap('Now');
  await app.tap(/^Set the date and place: 1 Jan 2027/);

  await app.fill({ Date: '31 Dec 2399', Time: '23:00' });
  await app.choosePlace('Honolulu');
  await app.tap('Apply');
  await app.tap('Forward a day');
  await app.sees('dates run from 1800 to 2399');
  await app.seesRow(/31 Dec 2399, 23:00, UTC−10 · Honolulu/);
});

test.describe('at a pixel ratio of 2.625', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('a dark, nameless bi-wheel is still 2048 px, and its glyphs need no symbol font', async ({
    app,
    page,
  }) => {
    await app.withSettings({ darkPictures: true, birthDataInPictures: false });
    await app.open('/chart/london/transits?at=1800000000');
    const { name, bytes } = await app.download('Export');
    const { width, height, data } = PNG.sync.read(bytes);
    expect([name, width, height, ...data.subarray(0, 3)]).toEqual([
      'Cuspwright-Transits.png',
      2048,
      2048,
      0x13,
      0x08,
      0x27,
    ]);

    await page.route('**/CuspwrightSymbols*', (route) =>
      route.fulfill({
        path: require.resolve('@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf'),
      }),
    );
    await page.reload();
    expect((await app.download('Export')).bytes.equals(bytes)).toBe(true);
  });
});

for (const timezoneId of ['America/Toronto', 'Pacific/Kiritimati']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the date does not slip', async ({ app }) => {
      await app.create({ Date: '1960-04-10', Time: '21:00' });
      await app.tap('Details', 'tab');
      await app.sees('10 Apr 1960, 21:00:00 UT');
    });
  });
}
