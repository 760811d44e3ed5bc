/** Dates, places, clocks and positions in words. */
import type { ChartFrame } from '@/core/chart/computedChart';
import type { PointId } from '@/core/chart/points';
import { elementOf, modalityOf, polarityOf, type Sign, signOf, signStartDeg } from '@/core/chart/zodiac';
import type { Houses } from '@/core/houses/houses';
import type { Coordinates } from '@/core/math/globe';
import type { Axis } from '@/core/parse/coordinates';
import type { Problem } from '@/core/parse/parsed';
import type { Moment } from '@/core/records/chart';
import {
  formatArc,
  formatInSign,
  formatOffset,
  formatZone,
  shortTime,
  toHoursMinutesSeconds,
} from '@/core/text/figures';
import { type DateTime, fromIsoDate, toOldStyle, twoDigits, weekdayOf } from '@/core/time/calendar';
import {
  type Clock,
  keepsLocalMeanTime,
  plainClock,
  savingSeconds,
  standardOffsetSeconds,
  utcOffsetSeconds,
} from '@/core/time/clock';

import { t } from './index';

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function monthName(month: number, isShort: boolean = false): string {
  return t(isShort ? 'time.shortMonths' : 'time.months').split(',')[month - 1];
}

export function weekdayName(day: number): string {
  return t('time.weekdays').split(',')[weekdayOf(day)];
}

export function describeProblem({ code, values = {} }: Problem): string {
  return t(`problems.${code}`, { replace: { ...values, monthName: monthName(Number(values.month)) } });
}

export function listOf(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : t('common.list', { most: items.slice(0, -1).join(', '), last: items[items.length - 1] });
}

/** That what the user asked for was not done, and why. */
export function describeFailure(error: unknown): string {
  return t('common.failed', { reason: describeError(error) });
}

/** Parts of one line, with those that are missing left out. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function pointName(point: PointId): string {
  return t(`points.${point}`);
}

export function describeSign(sign: Sign): string {
  const qualities = [elementOf(sign), modalityOf(sign), polarityOf(sign)].map((quality) =>
    t(`qualities.${quality}`),
  );
  return dotted(t('facts.signSpan', { from: signStartDeg(sign), to: signStartDeg(sign) + 30 }), ...qualities);
}

/** 24°05′ Gemini */
export function formatPosition(longitude: number, withSeconds: boolean = false): string {
  return `${formatInSign(longitude, withSeconds)} ${t(`signs.${signOf(longitude)}`)}`;
}

/** 15 Jun */
export function formatDay(date: string): string {
  const { month, day } = fromIsoDate(date);
  return t('time.day', { day, month: monthName(month, true) });
}

/** 15 Jun 1990 */
export function formatDate(date: string): string {
  return t('time.date', { day: formatDay(date), year: fromIsoDate(date).year });
}

/** June 1990 */
export function formatMonth(
  { year, month }: { year: number; month: number },
  isShort: boolean = false,
): string {
  return t('time.month', { month: monthName(month, isShort), year });
}

/** To the minute that the clock showed. */
export function formatDateTime({ date, time }: DateTime): string {
  return `${formatDate(date)}, ${time.slice(0, 5)}`;
}

/** 5h, 5h30m or 0h39m58s */
export function formatSpan(spanSeconds: number): string {
  const { hours, minutes, seconds } = toHoursMinutesSeconds(spanSeconds);
  return t(`time.span.${seconds ? 'seconds' : minutes ? 'minutes' : 'hours'}`, {
    hours,
    minutes: twoDigits(minutes),
    seconds: twoDigits(seconds),
  });
}

export function hemisphereOf(degrees: number, axis: Axis): 'north' | 'south' | 'east' | 'west' {
  if (axis === 'latitude') return degrees < 0 ? 'south' : 'north';
  return degrees < 0 ? 'west' : 'east';
}

/** 51°31′N */
export function formatCoordinate(degrees: number, axis: Axis, withSeconds: boolean = false): string {
  return formatArc(degrees, withSeconds) + t(`compass.${hemisphereOf(degrees, axis)}`);
}

export function formatCoordinates(
  { latitude, longitude }: Coordinates,
  withSeconds: boolean = false,
): string {
  return `${formatCoordinate(latitude, 'latitude', withSeconds)} ${formatCoordinate(longitude, 'longitude', withSeconds)}`;
}

export function placeLabel(place: Coordinates & { placeName: string }): string {
  return place.placeName || formatCoordinates(place);
}

/** UTC−4: the whole offset, as the internet writes it. */
export function formatUtcOffset(clock: Clock): string {
  return t('clock.utc', { offset: formatOffset(utcOffsetSeconds(clock)) });
}

/** 5h west */
export function describeOffset(offsetSeconds: number): string {
  return offsetSeconds === 0
    ? t('clock.greenwich')
    : t(offsetSeconds < 0 ? 'clock.west' : 'clock.east', { span: formatSpan(offsetSeconds) });
}

/** +5 (5h west, UTC−5) */
function describeZone(tzOffsetAstro: number): string {
  const zone = plainClock(tzOffsetAstro);
  return `${formatZone(tzOffsetAstro)} (${describeOffset(utcOffsetSeconds(zone))}, ${formatUtcOffset(zone)})`;
}

/** Each part of a clock that its zone and flag cannot express. */
export function describeCorrections(clock: Clock, longitude: number = NaN): string[] {
  const standard = t(keepsLocalMeanTime(clock, longitude) ? 'clock.localMean' : 'clock.exact', {
    offset: describeOffset(standardOffsetSeconds(clock)),
  });
  return [
    ...(clock.tzCorrectionSeconds === clock.dstCorrectionSeconds ? [] : [standard]),
    ...(clock.dstCorrectionSeconds === 0
      ? []
      : [t('clock.unusualDst', { span: formatSpan(savingSeconds(clock)) })]),
  ];
}

export function describeClock(clock: Clock, longitude?: number): string {
  const isPlainZone = clock.tzCorrectionSeconds === clock.dstCorrectionSeconds;
  return [
    ...(isPlainZone ? [describeZone(clock.tzOffsetAstro)] : []),
    ...describeCorrections(clock, longitude),
    ...(clock.dst && clock.dstCorrectionSeconds === 0 ? [t('clock.dst')] : []),
  ].join(', ');
}

export function describeDate({ localDate, oldStyle }: Pick<Moment, 'localDate' | 'oldStyle'>): string {
  const date = formatDate(localDate);
  return oldStyle ? t('time.bothStyles', { date, oldStyle: formatDate(toOldStyle(localDate)) }) : date;
}

export function describeWhen(moment: Moment): string {
  return `${describeDate(moment)}, ${moment.timeKnown ? shortTime(moment.localTime) : t('time.unknown')}`;
}

/** All that a chart was cast from, in two lines. */
export function describeMoment(moment: Moment): string[] {
  return [
    dotted(describeWhen(moment), t('clock.zone', { clock: describeClock(moment, moment.longitude) })),
    dotted(moment.placeName, formatCoordinates(moment)),
  ];
}

/** Wherever Porphyry stands in, this says so. */
export function describeHouses(houses: Houses | null): string {
  if (!houses) return t('chart.noHouses');
  const [used, asked] = [houses.systemUsed, houses.systemAsked].map((system) =>
    t(`houseSystems.${system}.name`),
  );
  return used === asked ? t('chart.houseSystem', { used }) : t('chart.standIn', { used, asked });
}

export function describeZodiac({ ayanamsa, ayanamsaDeg }: ChartFrame): string {
  if (!ayanamsa) return t('zodiacs.tropical-geocentric.name');
  return t('chart.sidereal', { ayanamsa: t(`ayanamsas.${ayanamsa}`), value: formatArc(ayanamsaDeg, true) });
}

export function describeFrame(frame: ChartFrame): string {
  return dotted(describeHouses(frame.houses), describeZodiac(frame));
}
