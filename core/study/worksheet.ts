/**
 * A chart worked by hand, in textbook order. Each figure is rounded as it is printed (times to a tenth of a
 * second, angles to an arc-second) before the next step uses it, so that the printed figures add up.
 */
import type { CastOptions } from '@/core/chart/cast';
import type { ComputedChart } from '@/core/chart/computedChart';
import { castMoment } from '@/core/chart/natal';
import { isLocalPoint } from '@/core/chart/points';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { normalizeDeg } from '@/core/math/angles';
import type { Moment } from '@/core/records/chart';
import { ephemerisRow } from '@/core/techniques/ephemerisPage';
import { SECONDS_PER_DEG } from '@/core/time/clock';

import { angleSteps } from './angleSteps';
import { bodySteps } from './bodySteps';
import { given, type Slip, type Step, toArcsecond, worked } from './steps';
import { greenwichSteps, siderealSteps } from './timeSteps';

/** Every tropical result, less the ayanamsa. */
function siderealZodiacSteps(steps: Step[], { ayanamsaDeg }: ComputedChart): Step[] {
  const ayanamsa = toArcsecond(ayanamsaDeg);
  const midheaven = steps.some(({ name }) => name === 'turnedMidheaven') ? 'turnedMidheaven' : 'midheaven';
  const results = steps.filter(({ name }) => ['interpolated', midheaven, 'ascendant'].includes(name));
  return [
    given('ayanamsa', ayanamsa),
    ...results.map(({ value, point }) =>
      worked('siderealPlace', toArcsecond(normalizeDeg(value - ayanamsa)), point),
    ),
  ];
}

/** With a slip, the sheet of a student who made that one mistake. It has the same steps. */
export function workChart(ephemeris: Ephemeris, birth: Moment, options: CastOptions, slip?: Slip): Step[] {
  const tropical = {
    ...options,
    ayanamsa: null,
    points: options.points.filter((point) => !isLocalPoint(point)),
  };
  const exact = castMoment(ephemeris, birth, tropical);

  const greenwich = greenwichSteps(birth, slip);
  const rowDay = greenwich.day + (slip === 'noonForMidnight' ? 0.5 : 0);
  const [before, after] = [rowDay, rowDay + 1].map((day) => ephemerisRow(ephemeris, day, tropical));
  const sidereal = siderealSteps(before.siderealSeconds, greenwich.utSeconds, birth.longitude, slip);
  // Right work ends at the chart's own angles; a slip ends wherever its sidereal time leads.
  const sphere =
    exact.sphere && slip
      ? { ...exact.sphere, armcDeg: sidereal.localSeconds / SECONDS_PER_DEG }
      : exact.sphere;

  const steps = [
    ...greenwich.steps,
    ...(sphere ? [...sidereal.steps, ...angleSteps(sphere, sidereal.localSeconds, options.houseSystem)] : []),
    ...bodySteps({ before, after, exact }, greenwich.utSeconds, slip),
  ];
  return options.ayanamsa
    ? [...steps, ...siderealZodiacSteps(steps, castMoment(ephemeris, birth, options))]
    : steps;
}
