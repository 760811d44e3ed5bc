/** Walks every screen and sheet. The fixture fails a test on any outside request, console error or warning. */
import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';

const CHART_PAGES = [
  'edit',
  'aspects',
  'transits',
  'timeline',
  'progressions',
  'returns',
  'relocation',
  'working',
  'check',
  'analysis',
  'compare',
  'sensitivity',
];
const PAGES = [
  '',
  'sky',
  'month',
  'study',
  'places',
  'settings',
  'import',
  'export',
  'backup',
  'about',
  'place/new',
  'exercise?kind=southern&seed=3',
  'nowhere',
];

/** A route, and then the buttons that open what lies on it. */
const SCREENS = [
  ...PAGES.map((page) => [`/${page}`]),
  ...CHART_PAGES.map((page) => [`/chart/long/${page}`]),
  ...['Houses', 'More', 'Help and key', /^Moon,/].map((button) => ['/chart/eclipse', button]),
  ...[
    'Atlas',
    'My places',
    'Map',
    'Pick a date',
    'Local mean time or exact offset',
    'Notes, tags and rating',
    'Save',
  ].map((button) => ['/chart/new', button]),
  ['/chart/untimed'],
  ['/chart/long/partners', /^Aquarius/],
  ['/chart/long/timeline', 'Filter'],
  ['/chart/long/transits', /^Set the date/],
  ['/chart/long/check', 'Reference tables'],
  ['/', /^Actions for Fund/, 'Delete'],
];

function smallTargets() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const targets = root.querySelectorAll(
    'button, input, [role=tab], [role=switch], [role=radio], [role=checkbox]',
  );
  const isSmall = ({ width, height }) => width > 0 && Math.min(width, height) < 43.5;
  return [...targets]
    .filter((target) => isSmall(target.getBoundingClientRect()))
    .map((target) => target.ariaLabel ?? target.textContent);
}

/** Doubles all text, as a phone's setting does, and lists any that is then cut off with no way to scroll to it. */
function textCutOffWhenDoubled() {
  const texts = [...document.querySelectorAll('div[dir=auto], span, h1, h2')].filter((text) =>
    /\w/.test(text.textContent),
  );
  const sizes = texts.map((text) =>
    [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight].map(
      (size) => `${2 * parseFloat(size)}px`,
    ),
  );
  texts.forEach(({ style }, index) => ([style.fontSize, style.lineHeight] = sizes[index]));
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const isOutside = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
  return texts
    .filter((text) => isOutside(text.getBoundingClientRect()) && !scrollsSideways(text))
    .map((text) => text.textContent);
}

test.use({ reducedMotion: 'reduce' });

for (const [path, ...buttons] of SCREENS) {
  test(`${[path, ...buttons].join(' › ')} is private, accessible, and survives large text`, async ({
    app,
    page,
  }) => {
    await app.open(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const button of buttons) await app.tap(button);
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
    expect.soft(await page.evaluate(smallTargets)).toEqual([]);

    await page.setViewportSize({ width: 320, height: 640 });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn))),
    );
    expect(await page.evaluate(textCutOffWhenDoubled)).toEqual([]);
  });
}
