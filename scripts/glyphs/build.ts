/**
 * Writes the symbols twice: as outlines for the wheel and the grid, which pictures can be made of with no
 * font, and as a small font for lists. Its characters are private ones, which never turn into emoji.
 */
import svg2ttf from 'svg2ttf';

import { writeAsset } from '../assets';
import { fitted, hullOf, mapPoints, type Outline, shifted, toPathData, typeset } from './outline';
import { SYMBOLS, textFont } from './symbols';

const CHARACTERS = '0123456789°′ ACDIMRSas';
const FIRST_PRIVATE_CODE = 0xe000;
const CAP_HEIGHT = (100 * textFont.capHeight) / textFont.unitsPerEm;

function forScreen(outline: Outline): string {
  return toPathData(mapPoints(outline, ([x, y]) => [x, -y]));
}

const symbols = Object.entries(SYMBOLS).map(([name, drawing], index) => ({
  name,
  character: String.fromCharCode(FIRST_PRIVATE_CODE + index),
  ...fitted(drawing, 100),
}));

const characters = Array.from(CHARACTERS, (character) => {
  // Manrope has no prime.
  const { outline, advance } = typeset(textFont, character === '′' ? "'" : character);
  return [character, { path: forScreen(shifted(outline, 0, -CAP_HEIGHT / 2)), advance: Math.round(advance) }];
});

writeAsset(
  'data/glyphs.json',
  JSON.stringify({
    capHeight: Math.round(CAP_HEIGHT),
    symbols: Object.fromEntries(
      symbols.map(({ name, outline, ...rest }) => [
        name,
        { ...rest, path: forScreen(outline), hull: hullOf(outline).map(([x, y]) => ({ x, y: -y })) },
      ]),
    ),
    characters: Object.fromEntries(characters) as object,
  }),
);

const fontGlyphs = symbols.map(({ name, character, outline }) => {
  const inEm = mapPoints(outline, ([x, y]) => [500 + 8.4 * x, 360 + 8.4 * y]);
  return `<glyph glyph-name="${name}" unicode="${character}" d="M0 0${toPathData(inEm)}"/>`;
});
const svgFont = `<svg xmlns="http://www.w3.org/2000/svg"><defs><font id="CuspwrightSymbols" horiz-adv-x="1000">
<font-face font-family="Cuspwright Symbols" units-per-em="1000" ascent="860" descent="-140"/>
${fontGlyphs.join('\n')}</font></defs></svg>`;
const copyright = 'Derived from Noto Sans Symbols and Manrope. SIL Open Font License 1.1.';
writeAsset('fonts/CuspwrightSymbols.ttf', new Uint8Array(svg2ttf(svgFont, { ts: 0, copyright }).buffer));
