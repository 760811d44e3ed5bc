/** Aspect patterns among the Sun to Pluto. */
import { type Aspect, aspectsWithin, type MovingPoint } from '@/core/aspects/aspects';
import { type AspectType, MAJOR_ASPECTS, type OrbTable } from '@/core/aspects/orbs';
import type { PointId } from '@/core/chart/points';
import { signOf } from '@/core/chart/zodiac';
import { groupBy, keysOf, uniqueBy } from '@/core/collections';

/** For each member after the first, its aspects to the members before it. A T-square's or a yod's apex is last. */
const SHAPES = {
  grandCross: [['opposition'], ['square', 'square'], ['square', 'square', 'opposition']],
  kite: [['trine'], ['trine', 'trine'], ['opposition', 'sextile', 'sextile']],
  grandTrine: [['trine'], ['trine', 'trine']],
  tSquare: [['opposition'], ['square', 'square']],
  yod: [['sextile'], ['quincunx', 'quincunx']],
} satisfies Record<string, AspectType[][]>;

export type PatternKind = keyof typeof SHAPES | 'stellium';

/** A pattern that is only part of this larger one is not listed again. */
const PART_OF: Partial<Record<PatternKind, PatternKind>> = { tSquare: 'grandCross' };

const STELLIUM_SIZE = 3;

export interface Pattern {
  kind: PatternKind;
  bodies: PointId[];
  aspects: Aspect[];
}

function shapesOf(kind: keyof typeof SHAPES, bodies: PointId[], aspects: Aspect[]): Pattern[] {
  const between = (a: PointId, b: PointId, type: AspectType): Aspect[] =>
    aspects.filter(
      (one) =>
        one.type === type && ((one.bodyA === a && one.bodyB === b) || (one.bodyA === b && one.bodyB === a)),
    );

  let found: Pattern[] = bodies.map((body) => ({ kind, bodies: [body], aspects: [] }));
  for (const needed of SHAPES[kind]) {
    found = found.flatMap((partial) =>
      bodies.flatMap((body) => {
        const links = needed.flatMap((type, member) => between(partial.bodies[member], body, type));
        return links.length < needed.length
          ? []
          : { kind, bodies: [...partial.bodies, body], aspects: [...partial.aspects, ...links] };
      }),
    );
  }
  return uniqueBy(found, (pattern) => [...pattern.bodies].sort().join());
}

export function findPatterns(planets: readonly MovingPoint[], orbs: OrbTable): Pattern[] {
  const stelliums = [...groupBy(planets, ({ longitude }) => signOf(longitude)).values()]
    .filter((inSign) => inSign.length >= STELLIUM_SIZE)
    .map((inSign): Pattern => ({ kind: 'stellium', bodies: inSign.map(({ body }) => body), aspects: [] }));

  const aspects = aspectsWithin(planets, { types: [...MAJOR_ASPECTS, 'quincunx'], orbs });
  const bodies = planets.map(({ body }) => body);
  const shapes = keysOf(SHAPES).flatMap((kind) => shapesOf(kind, bodies, aspects));
  const isPart = (part: Pattern): boolean =>
    shapes.some(
      (whole) =>
        whole.kind === PART_OF[part.kind] && part.bodies.every((body) => whole.bodies.includes(body)),
    );
  return [...stelliums, ...shapes.filter((shape) => !isPart(shape))];
}
