/** Every astrological symbol: from Noto Sans Symbols, from Manrope's letters, or drawn here where it is plain geometry. */
import { SIGNS } from '@/core/chart/zodiac';
import type { SymbolName } from '@/core/wheel/marks';

import { disc, fitted, mapPoints, openFont, type Outline, polygon, shifted, typeset } from './outline';

const symbolFont = openFont('@expo-google-fonts/noto-sans-symbols/500Medium/NotoSansSymbols_500Medium.ttf');
export const textFont = openFont('@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf');

const noto = (character: string): Outline => typeset(symbolFont, character).outline;
const letters = (text: string): Outline => typeset(textFont, text).outline;

const RING = [...disc(50), ...disc(41, -1)];
const DIAGONAL = polygon([-35, -29], [29, 35], [35, 29], [-29, -35]);

export const SYMBOLS = {
  sun: [...RING, ...disc(10)],
  moon: noto('☽'),
  mercury: noto('☿'),
  venus: noto('♀'),
  mars: noto('♂'),
  jupiter: noto('♃'),
  saturn: noto('♄'),
  uranus: noto('♅'),
  neptune: noto('♆'),
  pluto: noto('♇'),
  meanNode: noto('☊'),
  chiron: noto('⚷'),
  trueNode: [...fitted(noto('☊'), 100).outline, ...shifted(fitted(letters('T'), 32).outline, 0, 12)],
  southNode: noto('☋'),
  meanLilith: noto('⚸'),
  ceres: noto('⚳'),
  pallas: noto('⚴'),
  juno: noto('⚵'),
  vesta: noto('⚶'),
  vertex: letters('Vx'),
  fortune: [...RING, ...DIAGONAL, ...mapPoints(DIAGONAL, ([x, y]) => [-y, x])],
  ascendant: letters('AC'),
  midheaven: letters('MC'),
  ...Object.fromEntries(SIGNS.map((sign, index) => [sign, noto(String.fromCodePoint(0x2648 + index))])),
  conjunction: noto('☌'),
  sextile: noto('⚹'),
  square: [
    ...polygon([-50, -50], [-50, 50], [50, 50], [50, -50]),
    ...polygon([-39, -39], [39, -39], [39, 39], [-39, 39]),
  ],
  trine: [...polygon([-50, 0], [0, 87], [50, 0]), ...polygon([-33, 10], [33, 10], [0, 67])],
  opposition: noto('☍'),
  semisextile: noto('⚺'),
  semisquare: polygon([0, 0], [78, 78], [85, 71], [24, 10], [100, 10], [100, 0]),
  quintile: letters('Q'),
  sesquiquadrate: noto('⚼'),
  biquintile: letters('bQ'),
  quincunx: noto('⚻'),
} as Record<SymbolName, Outline>;
