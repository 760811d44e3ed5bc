/** Figures written the same way in every language. */
import { placeInSign, type Sexagesimal, toSexagesimal } from '@/core/chart/zodiac';
import { SECONDS_PER_HOUR, twoDigits } from '@/core/time/calendar';

export const MINUS = '−';

export function signSymbol(value: number): string {
  return value < 0 ? MINUS : '+';
}

function writeSexagesimal({ degrees, minutes, seconds }: Sexagesimal, withSeconds: boolean): string {
  return `${degrees}°${twoDigits(minutes)}′${withSeconds ? `${twoDigits(seconds)}″` : ''}`;
}

/** The size of an angle: 2°59′. */
export function formatArc(angleDeg: number, withSeconds: boolean = false): string {
  return writeSexagesimal(toSexagesimal(angleDeg, withSeconds), withSeconds);
}

export function formatSignedArc(angleDeg: number, withSeconds: boolean = false): string {
  const size = formatArc(angleDeg, withSeconds);
  return /[1-9]/.test(size) ? signSymbol(angleDeg) + size : size;
}

/** A longitude's place within its sign: 24°05′. */
export function formatInSign(longitude: number, withSeconds: boolean = false): string {
  return writeSexagesimal(placeInSign(longitude, withSeconds), withSeconds);
}

/** The size of a span of time, in whole seconds. */
export function toHoursMinutesSeconds(spanSeconds: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const { degrees: hours, minutes, seconds } = toSexagesimal(spanSeconds / SECONDS_PER_HOUR, true);
  return { hours, minutes, seconds };
}

/** +5, −5:30 or +0:39:58: only as much as the offset needs. */
export function formatOffset(offsetSeconds: number): string {
  const { hours, minutes, seconds } = toHoursMinutesSeconds(offsetSeconds);
  const parts = seconds ? [minutes, seconds] : minutes ? [minutes] : [];
  return signSymbol(offsetSeconds) + [hours, ...parts.map(twoDigits)].join(':');
}

/** A zone in hours, as its field shows it. */
export function formatZone(tzOffsetAstro: number): string {
  return formatOffset(tzOffsetAstro * SECONDS_PER_HOUR);
}

/** HH:MM, with the seconds only if there are any. */
export function shortTime(time: string): string {
  return time.endsWith(':00') ? time.slice(0, 5) : time;
}

/** A coordinate as a plain decimal, never in exponent form. */
export function formatDecimal(value: number, places: number = 10): string {
  const trimmed = value.toFixed(places).replace(/\.?0+$/, '');
  return trimmed === '-0' ? '0' : trimmed;
}
