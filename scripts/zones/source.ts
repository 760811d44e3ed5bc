/** Reads tzdata.zi, the compact input of tzdb's `zic`, and zone.tab. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy, sortedBy } from '@/core/collections';
import { wrap } from '@/core/math/angles';
import { range } from '@/core/math/numbers';
import { dayNumber, daysInMonth, LAST_YEAR, SECONDS_PER_DAY, weekdayOf } from '@/core/time/calendar';
import type { ZoneData } from '@/core/zones/tableFormat';

/** A date and time as seconds since 1970, on the wall clock, the standard clock, or UT. */
export interface StatedTime {
  seconds: number;
  clock: 'wall' | 'standard' | 'universal';
}

export interface RuleChange {
  at: StatedTime;
  savingSeconds: number;
}

export interface ZoneLine {
  standardSeconds: number;
  /** The saving before the first of its changes. */
  savingSeconds: number;
  changes: RuleChange[];
  abbreviation: string;
  until: StatedTime;
}

export interface ZoneSource {
  version: string;
  zones: Map<string, ZoneLine[]>;
  links: Record<string, string>;
}

const MONTHS = ['Ja', 'F', 'Mar', 'Ap', 'May', 'Jun', 'Jul', 'Au', 'S', 'O', 'N', 'D'];
const WEEKDAYS = ['Su', 'M', 'Tu', 'W', 'Th', 'F', 'Sa'];

function linesOf(name: string): string[] {
  return readFileSync(join(__dirname, name), 'utf8').trim().split('\n');
}

function indexIn(names: string[], name: string): number {
  if (!names.includes(name)) throw new Error(`tzdata.zi has an unknown name: ${name}`);
  return names.indexOf(name);
}

function spanSeconds(text: string): number {
  const [hours, minutes = 0, seconds = 0] = text.split(':').map((part) => Math.abs(parseInt(part, 10)));
  return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
}

/** From `5`, `lastSu`, `Su>=8` or `F<=1`. */
function ruleDay(year: number, month: number, on: string): number {
  const [weekday, comparison, day] = on
    .replace(/^last(.*)/, `$1<=${daysInMonth(year, month)}`)
    .split(/([<>]=)/);
  const bound = dayNumber({ year, month, day: Number(day ?? on) });
  if (!comparison) return bound;
  const direction = comparison === '>=' ? 1 : -1;
  return bound + direction * wrap(direction * (indexIn(WEEKDAYS, weekday) - weekdayOf(bound)), 7);
}

function statedTime(year: number, [month = 'Ja', on = '1', at = '0']: string[]): StatedTime {
  return {
    seconds: ruleDay(year, indexIn(MONTHS, month) + 1, on) * SECONDS_PER_DAY + spanSeconds(at),
    clock: at.endsWith('u') ? 'universal' : at.endsWith('s') ? 'standard' : 'wall',
  };
}

function ruleChanges(rules: string[][]): RuleChange[] {
  const changes = rules.flatMap(([, , from, to, , month, on, at, saving]) => {
    const lastYear = to === 'o' ? Number(from) : to === 'ma' ? LAST_YEAR + 1 : Number(to);
    return range(lastYear - Number(from) + 1).map((years) => ({
      at: statedTime(Number(from) + years, [month, on, at]),
      savingSeconds: spanSeconds(saving),
    }));
  });
  return sortedBy(changes, (change) => change.at.seconds);
}

export function readZoneSource(): ZoneSource {
  const lines = linesOf('tzdata.zi').map((line) => line.split(' '));
  const ruleSets = groupBy(
    lines.filter(([kind]) => kind === 'R'),
    ([, name]) => name,
  );
  const zoneLine = ([offset, rules, abbreviation, year, ...until]: string[]): ZoneLine => ({
    standardSeconds: spanSeconds(offset),
    savingSeconds: /^-?\d/.test(rules) ? spanSeconds(rules) : 0,
    changes: ruleChanges(ruleSets.get(rules) ?? []),
    abbreviation,
    until: year ? statedTime(Number(year), until) : { seconds: Infinity, clock: 'universal' },
  });

  const source: ZoneSource = { version: lines[0][2], zones: new Map(), links: {} };
  let current: ZoneLine[] = [];
  for (const fields of lines) {
    const [kind, name, ...rest] = fields;
    if (kind === 'Z') source.zones.set(name, (current = [zoneLine(rest)]));
    else if (kind === 'L') source.links[rest[0]] = name;
    else if (kind !== 'R' && kind !== '#') current.push(zoneLine(fields));
  }
  return source;
}

export type ZoneCity = NonNullable<ZoneData['city']>;

/** From ISO 6709's ±DDMM[SS] and ±DDDMM[SS]. */
function tabDegrees(text: string, degreeDigits: number): number {
  const separated = text.replace(new RegExp(`^(.\\d{${degreeDigits}})(\\d\\d)(\\d\\d)?`), '$1:$2:0$3');
  return Number((spanSeconds(separated) / 3600).toFixed(4));
}

export function readZoneCities(): Map<string, ZoneCity> {
  const rows = linesOf('zone.tab').filter((line) => !line.startsWith('#'));
  return new Map(
    rows.map((row) => {
      const [countryCode, position, timezoneId] = row.split('\t');
      const [latitude, longitude] = position.split(/(?=[+-])/);
      return [
        timezoneId,
        { countryCode, latitude: tabDegrees(latitude, 2), longitude: tabDegrees(longitude, 3) },
      ];
    }),
  );
}
