import { expect, test } from './app';

test('a starred place joins the personal atlas, and proposes each date’s own offset', async ({
  app,
  page,
}) => {
  await page.goto('/chart/new');
  await app.fill({ Name: 'Kept', Date: '14 March 1879', Time: '11:30' });
  await app.tap('Atlas');
  await app.fill({ 'Town or city': 'Ulm, Baden' });
  await app.tap('Keep Ulm in my places', 'checkbox');
  await expect(app.find('checkbox', 'Keep Ulm in my places')).toBeChecked();
  await app.tap('Close');
  await app.tap('My places');
  await app.tap(/^Ulm/);
  await expect(app.find('textbox', 'Name')).toHaveValue('Kept');
  await app.sees('Local mean time, 0h39m58s east → 10:50:02 UT');
  await app.fill({ Date: '1 July 1990' });
  await app.sees('−1 (1h east, UTC+1), DST → 09:30:00 UT');
});

test('the form asks about a repeated time and an ambiguous date, and converts Old Style', async ({
  app,
  page,
}) => {
  await page.goto('/chart/new');
  await app.fill({ Name: 'Twice', Date: '25.9.1983', Time: '2h30' });
  await app.choosePlace('Paris');
  await app.tap('Save');
  await app.sees('Still to put right: the question about the clock');
  await app.tap(/^The second/, 'checkbox');
  await app.sees('→ 01:30:00 UT');

  await app.fill({ Date: '04/07/1885' });
  await app.tap('7 Apr 1885');
  await app.tap(/^Old Style/, 'switch');
  await app.sees('Read as 19 Apr 1885 (7 Apr 1885 Old Style)');
  await app.tap('Local mean time or exact offset');
  await app.fill({ 'Exact offset': '0:09:21 E' });
  await app.tap('Use this offset');
  await app.sees('Exact offset, 0h09m21s east → 02:20:39 UT');

  await app.tap('Pick a date');
  await page.getByLabel('Picker stand-in').fill('1879-03-14');
  await app.tap('Done');
  await expect(app.find('textbox', 'Date')).toHaveValue('1879-03-14');
});

test('a place from GPS is saved once its zone is accepted, then edited and deleted', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.68, longitude: 139.69, accuracy: 18 });
  await page.goto('/places');
  await app.tap('Add');
  await app.fill({ Place: 'Studio' });
  await app.tap('GPS');
  await app.sees('accurate to about 18 m');
  await app.tap('Save');
  await app.sees('A zone is needed');
  await app.tap('Use Asia/Tokyo');
  await app.tap('Save');

  await app.tap(/^Studio 35°41′N 139°41′E Asia\/Tokyo/);
  await app.fill({ Zone: '-8' });
  await app.tap('Save');
  await app.seesRow(/^Studio.*−8 \(8h east/);
  await app.tap('Delete Studio');
  await app.tap('Delete');
  await app.sees('No places yet');
});

test('the map’s pin fills the form, and offline the map says so', async ({ app, page, context }) => {
  await page.goto('/chart/new');
  await page.evaluate(() => (window.open = (url) => (document.title = url)));
  await app.tap('Map');
  await app.find('img', /World outline/).click();
  await expect(app.find('textbox', 'Coordinates')).toHaveValue(/^-?0(\.\d+)?, -?0/);
  await app.fill({ Coordinates: '48.85341, 2.3488' });
  await app.tap('Open in external map');
  await expect(page).toHaveTitle(/query=48.85341%2C%202.3488$/);
  await app.tap('Confirm');
  await expect(app.find('textbox', 'Place')).toHaveValue(/^Near Paris/);
  await expect(app.find('textbox', 'Zone')).toHaveValue('');

  await context.setOffline(true);
  await app.tap('Map');
  await app.sees('Map needs a connection; use atlas or GPS');
});
