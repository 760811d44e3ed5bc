/** The product's twelve acceptance checks. Expected positions are from Swiss Ephemeris. */
import { PNG } from 'pngjs';

import { expect, test } from './app';
import { arcsecondsApart, longitudeOf, referenceRows, toleranceOf } from '../support/reference';

test('1. offline atlas search', async ({ app, page, context }) => {
  // A phone's assets are on the phone. Here the local server stands for them, so they are served despite being offline.
  await context.route('**/assets/**', async (route) =>
    route.fulfill({ path: `dev/dist${decodeURIComponent(new URL(route.request().url()).pathname)}` }),
  );
  await page.goto('/');
  await app.sees('No charts yet');
  await context.setOffline(true);
  await app.tap('New');
  await app.tap('Atlas');
  await app.fill({ 'Town or city': 'Lond' });
  await expect(page.getByRole('button', { name: /^Lond/ }).first()).toHaveText(
    /London.*England, United Kingdom.*51\.51, −0\.13.*Europe\/London/,
  );
});

test('2. saving a chart', async ({ app, page }) => {
  await page.goto('/');
  await app.tap('New');
  await app.fill({ Name: 'Test', Date: '1990-06-15', Time: '12:00:00' });
  await app.tap('Atlas');
  await app.fill({ 'Town or city': 'London' });
  await app.tap(/^London England/);
  await expect(app.find('textbox', 'Zone')).toHaveValue('+0');
  await expect(app.find('switch', /DST/)).toBeChecked();
  await app.sees('→ 11:00:00 UT');
  await app.tap('Save');
  await app.tap('Sun, 24°05′ Gemini, house 10');
  await app.sees('24°05′23″ Gemini');
  await app.tap('Back');
  await app.seesRow(/^Test 15 Jun 1990, 12:00 London/);
  await page.reload();
  await app.seesRow(/^Test 15 Jun 1990/);
});

test('3. flip sign', async ({ app, page }) => {
  await page.goto('/chart/new');
  await app.fill({ Date: '1990-01-15', Time: '12:00', Zone: '−5' });
  await app.tap('Flip sign');
  await expect(app.find('textbox', 'Zone')).toHaveValue('+5');
  await app.sees('+5 (5h west, UTC−5) → 17:00:00 UT');
});

test('4. reference accuracy', async ({ app }) => {
  await app.withSettings({ showSeconds: true });
  await app.create({ Date: '1801-08-10', Time: '10:29:12' });
  const rows = referenceRows('positions', false).filter(({ ut }) => ut === '1801-08-10T10:29:12Z');
  for (const name of [
    'Sun',
    'Moon',
    'Mercury',
    'Venus',
    'Mars',
    'Jupiter',
    'Saturn',
    'Uranus',
    'Neptune',
    'Pluto',
    'Mean Node',
    'Chiron',
  ]) {
    const { body, longitude } = rows.find(
      (row) => row.body.toLowerCase() === name.replace(' ', '').toLowerCase(),
    );
    const label = await app.find('button', new RegExp(`^${name},`)).getAttribute('aria-label');
    expect(arcsecondsApart(longitudeOf(label.split(', ')[1]), longitude)).toBeLessThanOrEqual(
      toleranceOf(body) + 0.5,
    );
  }
});

test('5. switching house systems', async ({ app, page }) => {
  await app.open('/chart/london');
  await app.tap('Cusps', 'tab');
  await app.seesRow('House 2, 6°40′ Libra');
  await app.choose('Houses', 'Equal');
  const signs =
    'Virgo Libra Scorpio Sagittarius Capricorn Aquarius Pisces Aries Taurus Gemini Cancer Leo'.split(' ');
  for (const [index, sign] of signs.entries()) await app.seesRow(`House ${index + 1}, 14°45′ ${sign}`);
  await page.reload();
  await app.sees('Equal houses');
});

test('6. high latitude', async ({ app, page }) => {
  await app.create({ Latitude: '70N' });
  await app.tap('Cusps', 'tab');
  await app.choose('Houses', 'Porphyry');
  await expect(app.text('House system undefined')).toHaveCount(0);
  const cusps = page.getByRole('button', { name: /^House \d/ });
  const porphyry = await cusps.allTextContents();
  expect(porphyry).toHaveLength(12);

  await app.choose('Houses', 'Koch');
  await app.sees('House system undefined at this latitude; using Porphyry');
  await expect(cusps).toHaveText(porphyry);
  await app.tap('Houses');
  await expect(app.find('radio', /^Koch/)).toBeChecked();
});

test('7. sidereal mode', async ({ app }) => {
  await app.withSettings({ showSeconds: true });
  await app.open('/chart/london');
  await app.seesRow(/^Sun, 24°05′23″ Gemini/);
  await app.choose('Zodiac', 'Sidereal');
  await app.seesRow(/^Sun, 0°21′45″ Gemini/);
  await app.seesRow(/^Ascendant, 21°01′00″ Leo/);
  await app.sees('Sidereal, Lahiri 23°43′');
});

test('8. orb sets', async ({ app, page }) => {
  // Classic orbs give a luminary 8°, so the Sun is tried at 98.8° from Mars, and 97° with Venus and Saturn.
  const births = [
    ['1990-09-02', '12:00', /^Sun square Mars, orb 8°46′/],
    ['1991-03-28', '19:10', /^Venus square Saturn, orb 7°00′/],
  ];
  const tables = [];
  for (const [Date, Time, square] of births) {
    await app.create({ Date, Time });
    await app.tap('Aspects');
    await app.seesRow(square);
    tables.push([page.url(), square]);
  }
  await page.goto('/settings');
  await app.choose(/^Orb set/, 'Classic');
  for (const [url, square] of tables) {
    await page.goto(url);
    await app.sees('Classic orbs');
    await expect(app.find('button', square)).toHaveCount(0);
  }
});

test('9. transits bi-wheel', async ({ app }) => {
  await app.open('/chart/london');
  await app.tap('Transits');
  await app.sees('1 Jan 2027');
  await app.tap('Positions', 'tab');
  const outerSun = async () =>
    longitudeOf((await app.find('button', /^Sun \(Transit\)/).getAttribute('aria-label')).split(', ')[1]);
  const before = await outerSun();
  await app.tap('Year', 'tab');
  await app.tap('Forward a year');
  await app.sees('1 Jan 2028');
  await expect.poll(outerSun).not.toBe(before);
  expect(arcsecondsApart(await outerSun(), before)).toBeLessThan(3600);
});

test('10. rotation', async ({ app, page }) => {
  await app.open('/chart/london');
  await app.tap('Cusps', 'tab');
  await app.tap(/^House 2,/);
  const boxes = () =>
    Promise.all([app.find('img', /^Chart wheel/).boundingBox(), page.getByTestId('panel').boundingBox()]);
  const [wheel, panel] = await boxes();
  expect(wheel.width).toBeGreaterThanOrEqual(360);
  expect(panel.y).toBeGreaterThanOrEqual(wheel.y + wheel.height);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => boxes().then(([left, right]) => right.x >= left.x + left.width)).toBe(true);
  await expect(app.find('img', /^Chart wheel/)).toBeInViewport({ ratio: 1 });
  await expect(app.find('region', 'Selection')).toContainText('House 2');
  await expect(app.find('tab', 'Cusps')).toHaveAttribute('aria-selected', 'true');
});

test('11. export', async ({ app }) => {
  await app.open('/chart/london');
  const { name, bytes } = await app.download('Export');
  const { width, height, data } = PNG.sync.read(bytes);
  expect([name, width, height]).toEqual(['London-noon-Natal-chart.png', 2048, 2048]);
  const inked = data.filter((value, index) => index % 4 === 1 && value < 128).length / 2048 ** 2;
  expect([data[0], inked > 0.01, inked < 0.2]).toEqual([255, true, true]);
  await app.sees('Share sheet stand-in: London-noon-Natal-chart.png');
  await app.sees('The picture is saved');
});

test('12. location permission', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/chart/new');
  await app.tap('GPS');
  await app.sees('Location permission was denied');
  await app.fill({ Latitude: '51N30', Longitude: '0w08' });
  await app.sees('0°08′00″W');
});
