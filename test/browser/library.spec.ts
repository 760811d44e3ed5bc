import { expect, test } from './app';

/** The list recycles its rows, so their order is read from where they stand. */
function listed(page) {
  const read = (buttons) =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((button) => button.ariaLabel.replace('Actions for ', ''));
  return expect.poll(() => page.getByRole('button', { name: /^Actions for/ }).evaluateAll(read));
}

test('the list searches, filters by tag and sorts', async ({ app, page }) => {
  await app.open('/');
  await app.fill({ 'Search charts': 'TROMSO' });
  await listed(page).toEqual(['Polar night']);
  await app.fill({ 'Search charts': 'seven planets' });
  await listed(page).toEqual(['Aquarius eclipse']);
  await app.tap('Clear');
  await app.choose('Sort by: Name', 'Birth date');
  await listed(page).toMatchObject({ 0: 'Local mean time' });
  await app.tap('Study', 'checkbox');
  await listed(page).toEqual(['Aquarius eclipse', 'London noon']);
});

test('a swipe deletes after asking, and Undo brings the chart back', async ({ app, page }) => {
  await app.open('/');
  const row = app.find('button', /^Aquarius eclipse/);
  await row.hover();
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(30, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.tap('Delete');
  await app.sees('Delete “Aquarius eclipse”?');
  await app.tap('Delete');
  await expect(row).toHaveCount(0);
  await app.tap('Undo');
  await expect(row).toBeVisible();
});

test('a duplicate is edited apart, with notes, tags, a rating and no birth time', async ({ app }) => {
  await app.open('/');
  await app.tap('Actions for London noon');
  await app.tap('Duplicate');
  await app.tap('Actions for London noon (copy)');
  await app.tap('Edit');
  await app.tap('Time unknown', 'switch');
  await app.tap(/^Notes, tags and rating/);
  await app.fill({ Notes: '<b>From memory</b>', Tags: 'Family; twins' });
  await app.tap('X', 'checkbox');
  await app.tap('Save');
  await app.sees(/That day the Moon went from 8°\d\d′ Pisces to 21°\d\d′ Pisces/);
  await app.tap('Details', 'tab');
  for (const text of ['<b>From memory</b>', 'Family, twins', 'X · The date is known']) await app.sees(text);
  await app.tap('Back');
  await app.seesRow(/^London noon 15 Jun 1990, 12:00/);
});

test('an import asks about dates once, previews, and stores only when confirmed', async ({ app, page }) => {
  await page.goto('/import');
  await app.upload(
    'Choose a file',
    'Name;Date;Time;Place\n=Ann;04/07/1985;9:15;Paris\nBob;05/06/1985;25:00;Rome',
  );
  await app.tap('4 Jul 1985');
  await app.sees(/There is no hour 25/);
  await app.tap('1 to check', 'tab');
  await app.tap('Choose the place');
  await app.tap(/^Paris Texas/);
  await app.sees(/4 Jul 1985, 09:15 · UTC−5/);
  await app.tap('Add 1 chart');
  await app.tap('Go to my charts');
  await listed(page).toEqual(['=Ann']);

  await page.goto('/export');
  const { bytes } = await app.download('CSV');
  await page.goto('/import');
  await app.fill({ 'Pasted charts': bytes.toString() });
  await app.tap('Preview this text');
  await app.sees('1 duplicate');
  await expect(app.find('button', 'Add 0 charts')).toBeDisabled();
});

test('a long import shows progress and can be cancelled', async ({ app, page }) => {
  await page.goto('/import');
  const rows = Array.from({ length: 50_000 }, (_, index) => `Client ${index},1990-06-15,12:00,1,51.5,0`);
  await app.upload('Choose a file', ['name,date,time,utc offset,latitude,longitude', ...rows].join('\n'));
  await app.tap('Add 50000 charts');
  await app.sees(/Working… \d+%/);
  await app.tap('Cancel');
  await app.seesRow('Add 50000 charts');
  await page.goto('/');
  await app.sees('No charts yet');
});

test('ticked charts export as AAF', async ({ app }) => {
  await app.open('/export');
  await app.tap(/^Local mean time/, 'checkbox');
  const { bytes } = await app.download('AAF');
  expect(bytes.toString()).toMatch(
    /^#A93:\*,Local mean time,\*,20\.3\.1879g,11:30:00,.*\n#B93:2407428\.951\d+,48n23:54,9e59:30,0he39:58,L\n$/,
  );
});

test('a backup restores a deleted chart, and asks before replacing settings', async ({ app }) => {
  await app.open('/settings');
  await app.tap(/^Backup and restore/);
  const { bytes } = await app.download('Share a backup');
  await app.sees('cannot tell whether you kept it');
  await app.tap('Back');
  await app.tap(/^Show Chiron/, 'switch');
  await app.tap('Charts', 'tab');
  await app.tap('Actions for London noon');
  await app.tap('Delete');
  await app.tap('Delete');

  await app.tap('Dismiss');
  await app.tap('Settings', 'tab');
  await app.tap(/^Backup and restore/);
  await app.upload('Choose a backup', bytes.subarray(0, 500));
  await app.sees('This backup is damaged');
  await app.upload('Choose a backup', bytes);
  await app.sees('Charts: 1 added, 0 updated, 6 already here');
  await app.tap('Replace my settings');
  await app.tap('Back');
  await expect(app.find('switch', /^Show Chiron/)).toBeChecked();
});

test('a link to a deleted chart or an unknown route has a way back', async ({ app, page }) => {
  for (const path of ['/chart/gone/transits', '/no/such/page']) {
    await page.goto(path);
    await app.tap('Go to my charts');
    await app.sees('No charts yet');
  }
});
