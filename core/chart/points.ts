/** Everything that can have a place in a chart. */

export const TRADITIONAL_PLANETS = ['sun', 'moon', 'mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;
export const PLANETS = [...TRADITIONAL_PLANETS, 'uranus', 'neptune', 'pluto'] as const;
export const DEFAULT_BODIES = [...PLANETS, 'meanNode', 'chiron'] as const;

/** Each is off until chosen in Settings. */
export const EXTRA_POINTS = [
  'trueNode',
  'southNode',
  'meanLilith',
  'ceres',
  'pallas',
  'juno',
  'vesta',
  'vertex',
  'fortune',
] as const;

export const ANGLES = ['ascendant', 'midheaven'] as const;
export const ALL_POINTS = [...DEFAULT_BODIES, ...EXTRA_POINTS, ...ANGLES] as const;

export type TraditionalPlanet = (typeof TRADITIONAL_PLANETS)[number];
export type Planet = (typeof PLANETS)[number];
export type Angle = (typeof ANGLES)[number];
export type PointId = (typeof ALL_POINTS)[number];

/** These turn with the Earth, so they need a birth time. */
export type LocalPoint = Angle | 'vertex' | 'fortune';

export function isAngle(id: PointId): id is Angle {
  return id === 'ascendant' || id === 'midheaven';
}

export function isLocalPoint(id: PointId): id is LocalPoint {
  return id === 'vertex' || id === 'fortune' || isAngle(id);
}

export function isNode(id: PointId): boolean {
  return id === 'meanNode' || id === 'trueNode' || id === 'southNode';
}
