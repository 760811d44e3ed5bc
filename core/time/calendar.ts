/**
 * Calendar dates and clock times as plain numbers and strings. The device's zone never touches them.
 * Day numbers follow Richards, Explanatory Supplement to the Astronomical Almanac, 3rd ed., 15.11.
 */
import { wrap } from '@/core/math/angles';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

export const FIRST_YEAR = 1800;
export const LAST_YEAR = 2399;

export type CalendarKind = 'gregorian' | 'julian';

export interface CalendarDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** A Gregorian date as YYYY-MM-DD and a time as HH:MM:SS, read off some clock. */
export interface DateTime {
  date: string;
  time: string;
}

const JULIAN_DAY_NUMBER_OF_1970 = 2_440_588;

/** Days since 1970-01-01 (Gregorian). A day past the month's end runs on into the next month. */
export function dayNumber({ year, month, day }: CalendarDate, calendar: CalendarKind = 'gregorian'): number {
  const yearsFromEpoch = year + 4800 - (month < 3 ? 1 : 0);
  const monthsFromMarch = (month + 9) % 12;
  const julian =
    day + Math.floor((153 * monthsFromMarch + 2) / 5) + Math.floor((1461 * yearsFromEpoch) / 4) - 32_083;
  const droppedDays = Math.floor(yearsFromEpoch / 100) - Math.floor(yearsFromEpoch / 400) - 38;
  return julian - (calendar === 'gregorian' ? droppedDays : 0) - JULIAN_DAY_NUMBER_OF_1970;
}

export function dateOfDayNumber(days: number, calendar: CalendarKind = 'gregorian'): CalendarDate {
  const julianDay = days + JULIAN_DAY_NUMBER_OF_1970;
  const droppedDays = Math.floor((Math.floor((4 * julianDay + 274_277) / 146_097) * 3) / 4) - 38;
  const quarterDays = 4 * (julianDay + 1401 + (calendar === 'gregorian' ? droppedDays : 0)) + 3;
  const fifthDaysFromMarch = 5 * Math.floor((quarterDays % 1461) / 4) + 2;
  const month = ((Math.floor(fifthDaysFromMarch / 153) + 2) % 12) + 1;
  return {
    year: Math.floor(quarterDays / 1461) - 4716 + (month < 3 ? 1 : 0),
    month,
    day: Math.floor((fifthDaysFromMarch % 153) / 5) + 1,
  };
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(days: number): number {
  return wrap(days + 4, 7);
}

export function daysInMonth(year: number, month: number, calendar: CalendarKind = 'gregorian'): number {
  const next = month === 12 ? { year: year + 1, month: 1, day: 1 } : { year, month: month + 1, day: 1 };
  return dayNumber(next, calendar) - dayNumber({ year, month, day: 1 }, calendar);
}

export function dateExists(
  { year, month, day }: CalendarDate,
  calendar: CalendarKind = 'gregorian',
): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month, calendar);
}

export function isAcceptedYear(year: number): boolean {
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

/** The same day so many months on, or that month's last day if it is shorter. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const monthIndex = date.year * 12 + date.month - 1 + months;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return { year, month, day: Math.min(date.day, daysInMonth(year, month)) };
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function toIsoDate({ year, month, day }: CalendarDate): string {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function isoDateOfDay(days: number): string {
  return toIsoDate(dateOfDayNumber(days));
}

export function fromIsoDate(date: string): CalendarDate {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Seconds from midnight as HH:MM:SS, to the nearest second, on a 24-hour dial. */
export function toIsoTime(seconds: number): string {
  const whole = wrap(Math.round(seconds), SECONDS_PER_DAY);
  return [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60].map(twoDigits).join(':');
}

export function fromIsoTime(time: string): number {
  return Number(time.slice(0, 2)) * 3600 + Number(time.slice(3, 5)) * 60 + Number(time.slice(6, 8));
}

/** Seconds since 1970-01-01 00:00 on the same clock. */
export function toClockSeconds({ date, time }: DateTime): number {
  return dayNumber(fromIsoDate(date)) * SECONDS_PER_DAY + fromIsoTime(time);
}

export function fromClockSeconds(seconds: number): DateTime {
  const whole = Math.round(seconds);
  return { date: isoDateOfDay(Math.floor(whole / SECONDS_PER_DAY)), time: toIsoTime(whole) };
}

/** A Gregorian date as the Julian calendar names the same day. */
export function toOldStyle(date: string): string {
  return toIsoDate(dateOfDayNumber(dayNumber(fromIsoDate(date)), 'julian'));
}
