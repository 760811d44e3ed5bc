/** Expected times and positions are from Swiss Ephemeris. */
import { expect, test } from './app';

test('the timeline filters, shares its text, and opens the bi-wheel at a hit', async ({ app }) => {
  await app.open('/chart/london');
  await app.tap('More');
  await app.tap(/^Transit timeline/);
  await app.seesRow(/^26 Jan 2027.*Jupiter sextile natal Sun · 2 of 3 · retrograde · Within 1°: /);
  await expect(app.text('Sun square natal Mars')).toHaveCount(0);
  await app.tap('Filter');
  await app.find('dialog', 'Filter').getByRole('checkbox', { name: 'Sun' }).first().click();
  await app.tap('Done');
  await app.tap('Ten years', 'tab');
  await app.sees('Sun square natal Mars');
  expect((await app.download('Share as text')).bytes.toString()).toMatch(
    /\n1 Jan 2027, 16:16 · Sun square natal Mars[^]*Dec 2036/,
  );
  await app.tap(/^1 Jan 2027, 16:16/);
  await expect(app.find('region', 'Selection')).toContainText(
    /Sun \(Transit\) square Mars \(Natal\).*orb 0°00′/,
  );
});

test('progressions name their method', async ({ app }) => {
  await app.open('/chart/london/progressions');
  await app.sees('A day for a tropical year');
  await app.tap('Positions', 'tab');
  await app.seesRow(/^Moon \(Progressed\), 27°25′ Cancer/);
  await app.seesRow(/^Ascendant \(Progressed\), 11°22′ Libra/);
  await app.tap('Solar arc', 'tab');
  await app.seesRow(/^Moon \(Directed\), 19°40′ Aries/);
});

test('returns step, move to another place, and save as a chart', async ({ app }) => {
  await app.open('/chart/london/returns');
  await app.sees('15 Jun 2027, 10:33:3');
  await app.tap('Lunar', 'tab');
  await app.tap('Next return');
  await app.sees('8 Feb 2027');
  await app.tap('Previous return');
  await app.sees('12 Jan 2027, 15:50:');
  await app.tap('Around natal', 'checkbox');
  await app.seesRow('Moon (Return) conjunct Moon (Natal), orb 0°00′');
  await app.tap('Choose a place');
  await app.choosePlace('Tokyo');
  await app.tap('Apply');
  await app.tap('Save as chart');
  await expect(app.find('heading', 'Lunar return 13 Jan 2027, London noon')).toBeVisible();
  await app.seesRow(/^Moon, 14°48′ Pisces/);
});

test('two people: synastry with swap, grid and overlays, and the composite', async ({ app }) => {
  await app.open('/chart/london/partners');
  await app.tap(/^Aquarius eclipse/);
  await app.seesRow(/^Sun \(Aquarius eclipse\) trine Sun \(London noon\), orb 8°23′$/);
  await app.tap('Swap inside and outside');
  await app.sees('Inside: Aquarius eclipse');
  await app.tap('Grid', 'tab');
  await expect(app.find('img', /^Aspect grid/)).toBeVisible();
  await app.tap('Overlays', 'tab');
  await app.sees('House 8');
  await app.tap('Composite', 'tab');
  await app.seesRow(/^Sun, 19°54′ Aries/);
  expect((await app.download('Export')).name).toBe('Aquarius-eclipse-London-noon-Composite.png');
});

test('relocation moves the houses and no planet', async ({ app }) => {
  await app.open('/chart/london/relocation');
  await app.tap('Choose a place');
  await app.choosePlace('Auckland');
  await app.tap('Apply');
  await app.sees('15 Jun 1990, 23:00 · UTC+12');
  await app.seesRow('Sun, 24°05′ Gemini, house 4');
});

test('the sky remembers its place, and has the Moon, the month and its ephemeris', async ({ app, page }) => {
  await page.goto('/sky');
  await app.tap('Choose a place');
  await app.choosePlace('Tokyo');
  await app.tap('Apply');
  await page.reload();
  await app.sees(/until it enters Scorpio on 1 Jan 2027, 19:15/);
  await app.tap('The month');
  await app.tap(/^8 Jan 2027.*New Moon/, 'checkbox');
  await app.sees('8 Jan, 05:24');
  await expect(app.text('Moon enters Scorpio')).toHaveCount(0);
  await app.tap('Ephemeris', 'tab');
  await app.sees('06:41:42');
  await app.tap('Back');
  await app.tap('Save as chart');
  await expect(app.find('heading', /^Sky of 1 Jan 2027, 09:0/)).toBeVisible();
});

test('more points and custom orbs are off until chosen', async ({ app }) => {
  await app.open('/settings');
  await app.tap('Part of Fortune', 'checkbox');
  await app.choose(/^Orb set/, 'Custom');
  await app.tap('Custom orbs');
  await app.find('button', 'Narrower: Square, With the Sun or Moon').click({ clickCount: 2 });
  await app.tap('Close');
  await app.open('/chart/london');
  await app.seesRow(/^Part of Fortune, 5°27′ Gemini/);
  await app.tap('Aspects', 'tab');
  await app.seesRow(/^Moon trine Pluto/);
  await expect(app.find('button', /^Sun square Moon/)).toHaveCount(0);
});
