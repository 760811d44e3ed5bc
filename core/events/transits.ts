/** Every exact transit of a body to a chart's points, with its retrograde passes and its time within orb. */
import type { MovingPoint } from '@/core/aspects/aspects';
import { aspectOffsetsDeg, type AspectType } from '@/core/aspects/orbs';
import type { PointId } from '@/core/chart/points';
import type { Ayanamsa } from '@/core/ephemeris/ayanamsa';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';

import { isRetrograde, type Leg, legsOf, timeOnLeg } from './crossings';
import { bodyTrack, isWithin, type Mover, PACES, type Span, type Track, widened } from './track';

const TIMELINE_ORB_DEG = 1;
/** The orb's edges are shown only as dates, so a longer last step will do for them. */
const EDGE_STEP_DAYS = 0.02;

export interface TransitQuery {
  natal: readonly Pick<MovingPoint, 'body' | 'longitude'>[];
  aspects: readonly AspectType[];
  ayanamsa: Ayanamsa | null;
}

/** One visit of a body to a point, with all its passes, those outside the span too. */
export interface Passage {
  exactJds: number[];
  /** Each stretch within the orb. One is cut short only at the end of the ephemeris. */
  inOrb: Span[];
}

export interface TransitHit {
  jdUt: number;
  transiting: Mover;
  aspect: AspectType;
  natal: PointId;
  retrograde: boolean;
  /** Counted from 1 within its passage. */
  pass: number;
  passage: Passage;
}

/** Joins legs into runs from one station to the next. */
function runsOf(legs: Leg[]): Leg[][] {
  const runs: Leg[][] = [];
  for (const leg of legs) {
    if (leg.from.isStation || runs.length === 0) runs.push([]);
    runs[runs.length - 1].push(leg);
  }
  return runs;
}

/** Each run passes a running longitude at most once, so halving finds the leg. */
function legsPassing(runs: Leg[][], runningDeg: number): Leg[] {
  const passing: Leg[] = [];
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    const startsBelow = run[0].from.runningDeg <= runningDeg;
    let low = 0;
    let high = run.length - 1;
    if (run[high].to.runningDeg <= runningDeg === startsBelow) continue;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (run[middle].to.runningDeg <= runningDeg === startsBelow) low = middle + 1;
      else high = middle;
    }
    passing.push(run[low]);
  }
  return passing;
}

function timesInOrb(track: Track, runs: Leg[][], runningDeg: number, searched: Span): Span[] {
  const edges = Math.abs(runs[0][0].from.runningDeg - runningDeg) < TIMELINE_ORB_DEG ? [searched.fromJd] : [];
  for (const edgeDeg of [runningDeg - TIMELINE_ORB_DEG, runningDeg + TIMELINE_ORB_DEG]) {
    for (const leg of legsPassing(runs, edgeDeg)) edges.push(timeOnLeg(track, leg, edgeDeg, EDGE_STEP_DAYS));
  }
  edges.sort((a, b) => a - b);
  const stretches: Span[] = [];
  for (let i = 0; i < edges.length; i += 2)
    stretches.push({ fromJd: edges[i], toJd: edges[i + 1] ?? searched.toJd });
  return stretches;
}

/** The hits come in no order. */
export function findTransits(
  ephemeris: Ephemeris,
  transiting: Mover,
  span: Span,
  query: TransitQuery,
): TransitHit[] {
  const track = bodyTrack(ephemeris, transiting, query.ayanamsa);
  const searched = widened(span, PACES[transiting].passageDays);
  const legs = legsOf(track, searched);
  const runs = runsOf(legs);
  const reached = legs
    .filter(({ from, to }) => to.jdUt >= span.fromJd && from.jdUt < span.toJd)
    .flatMap(({ from, to }) => [from.runningDeg, to.runningDeg]);
  const leastDeg = Math.min(...reached);
  const mostDeg = Math.max(...reached);

  const hits: TransitHit[] = [];
  const addPassage = (natal: PointId, aspect: AspectType, runningDeg: number): void => {
    const passes = legsPassing(runs, runningDeg);
    const exactJds = passes.map((leg) => timeOnLeg(track, leg, runningDeg));
    const passage = { exactJds, inOrb: timesInOrb(track, runs, runningDeg, searched) };
    exactJds.forEach((jdUt, index) => {
      if (!isWithin(span, jdUt)) return;
      hits.push({
        jdUt,
        transiting,
        aspect,
        natal,
        retrograde: isRetrograde(passes[index]),
        pass: index + 1,
        passage,
      });
    });
  };
  for (const aspect of query.aspects) {
    for (const offsetDeg of aspectOffsetsDeg(aspect)) {
      for (const { body, longitude } of query.natal) {
        const firstDeg = longitude + offsetDeg + 360 * Math.ceil((leastDeg - longitude - offsetDeg) / 360);
        for (let runningDeg = firstDeg; runningDeg < mostDeg; runningDeg += 360)
          addPassage(body, aspect, runningDeg);
      }
    }
  }
  return hits;
}
