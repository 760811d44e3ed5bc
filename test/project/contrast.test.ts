import { colors, printPalette, screenPalette, TEXT_TONES } from '@/theme';

const channels = (colour) =>
  colour.startsWith('#')
    ? colour.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : colour.match(/[\d.]+/g).map(Number);

function over(colour, ground) {
  const [red, green, blue, alpha] = channels(colour);
  return `rgb(${[red, green, blue].map((value, i) => alpha * value + (1 - alpha) * channels(ground)[i])})`;
}

/** WCAG 2's contrast ratio. */
function contrast(...pair) {
  const luminances = pair.map((colour) => {
    const [red, green, blue] = channels(colour).map((value) =>
      value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(TEXT_TONES)('%s text has 4.5:1 on every surface', (tone) => {
  const washes = ['veil', 'accentWash', 'secondaryWash', 'errorWash', 'successWash'].map((wash) =>
    over(colors[wash], colors.sheet),
  );
  for (const surface of [colors.page, colors.sheet, colors.control, colors.raised, ...washes])
    expect(contrast(colors[tone], surface)).toBeGreaterThanOrEqual(4.5);
});

test('button text has 4.5:1 at both ends of the gradient', () => {
  for (const ground of [colors.accent, colors.accentDeep])
    expect(contrast(colors.onAccent, ground)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['screen', screenPalette, colors.pageGlow],
  ['print', printPalette, '#FFFFFF'],
])('the %s wheel has 4.5:1 for its figures and 3:1 for its cusps', (_name, palette, ground) => {
  const { background: _background, sector: _sector, ring: _ring, glow: _glow, cusp, ...figures } = palette;
  expect(contrast(cusp, ground)).toBeGreaterThanOrEqual(3);
  expect(Object.keys(figures).filter((tone) => contrast(figures[tone], ground) < 4.5)).toEqual([]);
});
