/** From the clock to Greenwich time, and on to local sidereal time. */
import { wrap } from '@/core/math/angles';
import type { Moment } from '@/core/records/chart';
import { dayNumber, fromIsoDate, fromIsoTime, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/core/time/calendar';
import { savingSeconds, SECONDS_PER_DEG, standardOffsetSeconds } from '@/core/time/clock';

import { given, type Slip, type Step, worked } from './steps';

/** By how much sidereal time outruns clock time: 9.86 s an hour. */
const ACCELERATION = 0.00273790935;

function toTenth(seconds: number): number {
  return Math.round(seconds * 10) / 10;
}

function onDial(seconds: number): number {
  return wrap(toTenth(seconds), SECONDS_PER_DAY);
}

/** With no DST in force, the slip of "adding" it is to allow for an hour that was never there. */
function savingTaken(saving: number, slip: Slip | undefined): number {
  if (slip === 'dstForgotten') return 0;
  if (slip === 'dstAdded') return saving === 0 ? SECONDS_PER_HOUR : -saving;
  return saving;
}

export function greenwichSteps(
  birth: Moment,
  slip?: Slip,
): { steps: Step[]; utSeconds: number; day: number } {
  const clockTime = fromIsoTime(birth.localTime);
  const saving = savingTaken(savingSeconds(birth), slip);
  const zone = standardOffsetSeconds(birth) * (slip === 'zoneSignReversed' ? 1 : -1);
  const total = clockTime - saving + zone;
  const utSeconds = onDial(total);
  const day =
    dayNumber(fromIsoDate(birth.localDate)) +
    (slip === 'dateNotChanged' ? 0 : Math.floor(total / SECONDS_PER_DAY));
  const steps: Step[] = [
    given('clockTime', clockTime),
    { ...worked('saving', -saving), role: 'comparison' },
    worked('standardTime', onDial(clockTime - saving)),
    { ...worked('zone', zone), role: 'comparison' },
    worked('universalTime', utSeconds),
    worked('greenwichDate', day),
  ];
  return { steps, utSeconds, day };
}

export function siderealSteps(
  midnightSeconds: number,
  utSeconds: number,
  longitude: number,
  slip?: Slip,
): { steps: Step[]; localSeconds: number } {
  const atMidnight = onDial(midnightSeconds);
  const acceleration = slip === 'accelerationLeftOut' ? 0 : toTenth(utSeconds * ACCELERATION);
  const atGreenwich = onDial(atMidnight + utSeconds + acceleration);
  const longitudeTime = toTenth(longitude * SECONDS_PER_DEG) * (slip === 'longitudeReversed' ? -1 : 1);
  const localSeconds = onDial(atGreenwich + longitudeTime);
  const steps = [
    worked('midnightSidereal', atMidnight),
    worked('interval', utSeconds),
    worked('acceleration', acceleration),
    worked('greenwichSidereal', atGreenwich),
    worked('longitudeTime', longitudeTime),
    worked('localSidereal', localSeconds),
  ];
  return { steps, localSeconds };
}
