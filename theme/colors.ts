/** Colours by role. Every text colour has 4.5:1 contrast on every surface. */

export const colors = {
  page: '#130827',
  pageGlow: '#1E0F3A',
  surface: '#1E1338',
  sheet: '#231942',
  control: '#2F2444',
  raised: '#3A2F50',
  card: 'rgba(35, 25, 66, 0.66)',
  scrim: 'rgba(0, 0, 0, 0.6)',

  hairline: 'rgba(255, 255, 255, 0.1)',
  topEdge: 'rgba(255, 255, 255, 0.17)',
  veil: 'rgba(255, 255, 255, 0.06)',
  outline: '#776E93',

  text: '#EBDCFF',
  muted: '#A89EC0',
  onAccent: '#180D2C',

  accent: '#E9C349',
  accentDeep: '#A08212',
  accentWash: 'rgba(233, 195, 73, 0.14)',
  accentEdge: 'rgba(233, 195, 73, 0.45)',
  secondary: '#C8BFFF',
  secondaryWash: 'rgba(200, 191, 255, 0.1)',
  error: '#FF9A8A',
  errorWash: 'rgba(255, 154, 138, 0.12)',
  success: '#4ADE80',
  successWash: 'rgba(74, 222, 128, 0.12)',

  /** The second chart of a bi-wheel. */
  outerRing: '#8FE0DA',
  fire: '#E89B4C',
  earth: '#A3B86C',
  air: '#7DB5E8',
  water: '#B49AF5',

  conjunction: '#E5C266',
  sextile: '#5DA9F5',
  square: '#E89B4C',
  trine: '#4ADE80',
  opposition: '#F583AB',
  minor: '#A89EC0',
} as const;

export const TEXT_TONES = [
  'text',
  'muted',
  'accent',
  'secondary',
  'error',
  'success',
  'outerRing',
  'fire',
  'earth',
  'air',
  'water',
  'conjunction',
  'sextile',
  'square',
  'trine',
  'opposition',
  'minor',
] as const;
export type TextTone = (typeof TEXT_TONES)[number] | 'onAccent';
