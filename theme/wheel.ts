/** The wheel's colours, on screen and on paper, and its aspect lines. */
import type { AspectFamily } from '@/core/aspects/orbs';
import type { Tone } from '@/core/wheel/marks';

import { colors } from './colors';

export type WheelPalette = Record<Tone | 'background' | 'sector' | 'ring' | 'cusp' | 'glow', string>;

const { fire, earth, air, water, conjunction, sextile, square, trine, opposition, minor } = colors;

export const screenPalette: WheelPalette = {
  background: colors.page,
  sector: colors.secondary,
  ring: '#5A5078',
  cusp: '#83799F',
  glow: colors.accent,
  axis: colors.accent,
  body: colors.text,
  outerBody: colors.outerRing,
  figure: colors.text,
  minorFigure: colors.muted,
  retrograde: colors.error,
  ...{ fire, earth, air, water, conjunction, sextile, square, trine, opposition, minor },
};

export const printPalette: WheelPalette = {
  background: '#FFFFFF',
  sector: '#4B3A82',
  ring: '#4A4260',
  cusp: '#7C7590',
  glow: '#FFFFFF',
  axis: '#7D6100',
  body: '#180D2C',
  outerBody: '#00666B',
  figure: '#180D2C',
  minorFigure: '#544C69',
  retrograde: '#B3261E',
  fire: '#B4470B',
  earth: '#4C6B14',
  air: '#1763A6',
  water: '#5B3BB5',
  conjunction: '#7D6100',
  sextile: '#1763A6',
  square: '#B4470B',
  trine: '#13773A',
  opposition: '#B01B55',
  minor: '#6B6480',
};

/** Dash and gap lengths, so that the lines differ by more than colour. A conjunction is a ring, not a line. */
export const aspectDashes: Record<AspectFamily, number[] | undefined> = {
  conjunction: undefined,
  opposition: undefined,
  square: [9, 2, 1.5, 2],
  trine: [6, 2.5],
  sextile: [2.5, 2.5],
  minor: [1.2, 1.6],
};
