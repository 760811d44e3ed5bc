/**
 * Essential dignities. Domiciles, exaltations and the Egyptian terms are those of Ptolemy's Tetrabiblos, book I;
 * triplicities are those of Dorotheus' Carmen Astrologicum, book I; faces follow the Chaldean order.
 */
import type { Planet, TraditionalPlanet } from '@/core/chart/points';
import { type Element, elementOf, type Sign, signOf } from '@/core/chart/zodiac';
import { normalizeDeg } from '@/core/math/angles';
import type { Rulership } from '@/core/records/settings';

const DOMICILES: Record<Sign, TraditionalPlanet> = {
  aries: 'mars',
  taurus: 'venus',
  gemini: 'mercury',
  cancer: 'moon',
  leo: 'sun',
  virgo: 'mercury',
  libra: 'venus',
  scorpio: 'mars',
  sagittarius: 'jupiter',
  capricorn: 'saturn',
  aquarius: 'saturn',
  pisces: 'jupiter',
};

const MODERN_DOMICILES: Partial<Record<Sign, Planet>> = {
  scorpio: 'pluto',
  aquarius: 'uranus',
  pisces: 'neptune',
};

const EXALTATIONS: Partial<Record<Sign, TraditionalPlanet>> = {
  aries: 'sun',
  taurus: 'moon',
  cancer: 'jupiter',
  virgo: 'mercury',
  libra: 'saturn',
  capricorn: 'mars',
  pisces: 'venus',
};

export type Sect = 'day' | 'night';

const TRIPLICITIES: Record<Element, Record<Sect | 'participating', TraditionalPlanet>> = {
  fire: { day: 'sun', night: 'jupiter', participating: 'saturn' },
  earth: { day: 'venus', night: 'moon', participating: 'mars' },
  air: { day: 'saturn', night: 'mercury', participating: 'jupiter' },
  water: { day: 'venus', night: 'mars', participating: 'moon' },
};

/** Each sign's five terms in order, with the degree at which each ends. */
const TERMS: Record<Sign, Partial<Record<TraditionalPlanet, number>>> = {
  aries: { jupiter: 6, venus: 12, mercury: 20, mars: 25, saturn: 30 },
  taurus: { venus: 8, mercury: 14, jupiter: 22, saturn: 27, mars: 30 },
  gemini: { mercury: 6, jupiter: 12, venus: 17, mars: 24, saturn: 30 },
  cancer: { mars: 7, venus: 13, mercury: 19, jupiter: 26, saturn: 30 },
  leo: { jupiter: 6, venus: 11, saturn: 18, mercury: 24, mars: 30 },
  virgo: { mercury: 7, venus: 17, jupiter: 21, mars: 28, saturn: 30 },
  libra: { saturn: 6, mercury: 14, jupiter: 21, venus: 28, mars: 30 },
  scorpio: { mars: 7, venus: 11, mercury: 19, jupiter: 24, saturn: 30 },
  sagittarius: { jupiter: 12, venus: 17, mercury: 21, saturn: 26, mars: 30 },
  capricorn: { mercury: 7, jupiter: 14, venus: 22, saturn: 26, mars: 30 },
  aquarius: { mercury: 7, venus: 13, jupiter: 20, mars: 25, saturn: 30 },
  pisces: { venus: 12, jupiter: 16, mercury: 19, mars: 28, saturn: 30 },
};

/** From the first face of Aries. */
const FACE_ORDER: TraditionalPlanet[] = ['mars', 'sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter'];

export const DIGNITIES = [
  'domicile',
  'exaltation',
  'triplicity',
  'term',
  'face',
  'detriment',
  'fall',
] as const;
export type Dignity = (typeof DIGNITIES)[number];

/** Who holds each dignity and debility at a degree. */
export interface Lords extends Record<Exclude<Dignity, 'triplicity'>, TraditionalPlanet | undefined> {
  triplicity: (typeof TRIPLICITIES)[Element];
  termFromDeg: number;
  termToDeg: number;
}

export function rulerOf(sign: Sign, rulership: Rulership): Planet {
  return (rulership === 'modern' ? MODERN_DOMICILES[sign] : undefined) ?? DOMICILES[sign];
}

export function lordsOf(longitude: number): Lords {
  const sign = signOf(longitude);
  const opposite = signOf(longitude + 180);
  const terms = Object.entries(TERMS[sign]) as [TraditionalPlanet, number][];
  const termAt = terms.findIndex(([, endDeg]) => normalizeDeg(longitude) % 30 < endDeg);
  return {
    domicile: DOMICILES[sign],
    exaltation: EXALTATIONS[sign],
    triplicity: TRIPLICITIES[elementOf(sign)],
    term: terms[termAt][0],
    termFromDeg: terms[termAt - 1]?.[1] ?? 0,
    termToDeg: terms[termAt][1],
    face: FACE_ORDER[Math.floor(normalizeDeg(longitude) / 10) % FACE_ORDER.length],
    detriment: DOMICILES[opposite],
    fall: EXALTATIONS[opposite],
  };
}

/** Triplicity goes to the ruler of the chart's sect and to the participating ruler; with no sect, to the latter alone. */
export function dignitiesOf(planet: TraditionalPlanet, longitude: number, sect: Sect | null): Dignity[] {
  const lords = lordsOf(longitude);
  const hasTriplicity =
    lords.triplicity.participating === planet || (sect !== null && lords.triplicity[sect] === planet);
  return DIGNITIES.filter((dignity) =>
    dignity === 'triplicity' ? hasTriplicity : lords[dignity] === planet,
  );
}
