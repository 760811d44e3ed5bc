import { makeExercise } from '@/core/study/exercises';
import { zones } from '@/dev/node/bundledData';

import { expect, test } from './app';
import { workByHand } from '../support/student';

test('the working shows the chart’s own figures', async ({ app, page }) => {
  await app.open('/chart/london/working');
  const figures = {
    universalTime: '11:00:00',
    midnightSidereal: '17:32:04',
    acceleration: '+00:01:48',
    'exact.moon': '14°48′06″ Pisces',
  };
  for (const [id, figure] of Object.entries(figures))
    await expect(page.getByTestId(`step-${id}`)).toContainText(figure);
  await app.open('/chart/sydney/working');
  await expect(page.getByTestId('step-tableAscendant.ascendant')).toContainText('23°25′47″ Pisces');
  await expect(page.getByTestId('step-ascendant.ascendant')).toContainText('23°25′47″ Virgo');
});

test('an exercise is worked through, with one slip', async ({ app, page }) => {
  await page.goto('/study');
  await app.tap(/^With DST/);
  await app.sees('Exercise: With DST');
  await page.goto('/exercise?kind=dst&seed=7');
  const birth = makeExercise(zones, 'dst', 7);
  const right = workByHand(birth);
  const clock = ({ value }) => new Date(Math.round(value) * 1000).toISOString().slice(11, 19);
  const answer = async (label, text) => {
    await app.fill({ [label]: text });
    await page.keyboard.press('Enter');
  };

  await answer('Universal Time', clock(workByHand(birth, 'dstForgotten').universalTime));
  await app.sees('DST is forgotten');
  await app.sees('First slip: Universal Time');

  await answer('Universal Time', clock(right.universalTime));
  await answer('Greenwich date', birth.localDate);
  await answer('Local sidereal time', clock(right.localSidereal));
  await answer('Midheaven', right['midheaven.midheaven'].value.toFixed(2));
  await answer('Ascendant', right['ascendant.ascendant'].value.toFixed(2));
  await answer('Interpolated place', right['interpolated.moon'].value.toFixed(3));
  await app.sees(/^6 steps right$/);

  await app.tap('Reveal: Interval');
  await app.sees(`+${clock(right.universalTime)}. The sky has turned`);
  await app.tap('Reference tables');
  await app.tap('Table of houses', 'tab');
  await app.sees(`ASC ${Math.floor(birth.latitude)}°N`);
});

test('a finding lights the wheel and gives its rule', async ({ app }) => {
  await app.open('/chart/london/analysis');
  await app.tap('Patterns', 'tab');
  await app.tap('Grand trine: Moon, Jupiter, Pluto');
  await expect(app.find('region', 'Selection')).toContainText(
    /Moon trine Pluto 0°36′.*each trine the other two/,
  );
  await expect(app.find('img', /^Chart wheel/).getByTestId('lit jupiter moon pluto')).toBeVisible();
  await app.tap('Dignities', 'tab');
  await app.seesRow('Jupiter: Exaltation');
  await app.tap('Rulers', 'tab');
  await app.seesRow(/^House 3: Mars/);
  await app.tap('Modern', 'tab');
  await app.seesRow(/^House 3: Pluto/);
  await app.tap('Help and key');
  await app.sees('These are the Egyptian terms');
});

test('house systems and zodiacs stand side by side', async ({ app, page }) => {
  await app.open('/chart/london/compare');
  await expect(page.getByLabel('Mars, Koch: • 7')).toBeVisible();
  await expect(page.getByLabel('2, Koch: 13°02′ Libra')).toBeVisible();
  await app.tap('Zodiacs', 'tab');
  await expect(page.getByLabel('Ascendant, Sidereal: • 21°01′ Leo')).toBeVisible();
});

test('a wider margin of time shows more changes', async ({ app }) => {
  await app.open('/chart/london/sensitivity');
  await app.tap('±5 min', 'tab');
  await expect(app.text(/moves from/)).toHaveText(['Moon moves from house 7 to house 6']);
  await app.tap('±60 min', 'tab');
  await app.sees('Midheaven moves from Taurus to Gemini');
});
