/** Reads the figures that a student types. */
import { SIGNS, signStartDeg } from '@/core/chart/zodiac';
import { parseDayNumber } from '@/core/parse/date';
import { decimal, numbersIn, type Parsed, refuse, sexagesimal, tidy } from '@/core/parse/parsed';
import { parseTime } from '@/core/parse/time';
import { fromIsoTime, SECONDS_PER_HOUR } from '@/core/time/calendar';

import type { FigureKind } from './steps';

/** Everything that the text can mean: "1:48" is an hour and 48 minutes, or a minute and 48 seconds. */
type Meanings = Parsed<number[]>;

function only(parsed: Parsed<number>): Meanings {
  return parsed.problem ? parsed : { value: [parsed.value] };
}

/** A signed sexagesimal figure in its largest unit. `marks` are the three units' signs, such as "hms". */
function readSigned(plain: string, marks: string): Meanings | null {
  if (!new RegExp(`^[+-]?[\\d.,: ${marks}]+$`).test(plain)) return null;
  const parts = numbersIn(plain);
  const sign = plain.startsWith('-') ? -1 : 1;
  if (new RegExp(`[${marks}]`).test(plain)) {
    let place = -1;
    let total = 0;
    for (const [, number, mark] of plain.matchAll(new RegExp(`(\\d*[.,]\\d+|\\d+) ?([${marks}]?)`, 'g'))) {
      place = mark ? marks.indexOf(mark) : place + 1;
      total += decimal(number) / 60 ** place;
    }
    return parts.length > 0 ? { value: [sign * total] } : null;
  }
  const size = sexagesimal(parts);
  if (!size || size.problem) return size;
  return { value: [1, 60, 3600].slice(0, 4 - parts.length).map((divisor) => (sign * size.value) / divisor) };
}

function readDuration(plain: string): Meanings {
  const signed = plain.replace(/^(.*[\ds]) ?w(est)?$/, '-$1').replace(/([\ds]) ?e(ast)?$/, '$1');
  const hours = readSigned(signed.replace(/([hms])[a-z]+/g, '$1'), 'hms') ?? refuse('durationUnreadable');
  return hours.problem ? hours : { value: hours.value.map((value) => value * SECONDS_PER_HOUR) };
}

function readTime(plain: string): Meanings {
  const [, whole = plain, tenths] = /^(.*\d\D+\d\d\D+\d\d)([.,]\d+)s?$/.exec(plain) ?? [];
  // A sum may be left past 24 hours.
  const time = parseTime(whole.replace(/^[2-4]\d(?=[:h])/, (hours) => String(Number(hours) % 24)));
  return time.problem ? time : { value: [fromIsoTime(time.value) + decimal(tenths)] };
}

/** 14°50′45″ Pisces, 14 Pis 50 45, or 344.846. */
function readPosition(plain: string): Meanings {
  const words = plain.replace(/ rx?$/, '').match(/[a-z]+/g) ?? [];
  const signs = SIGNS.filter((sign) => words.length === 1 && sign.startsWith(words[0]));
  const size = sexagesimal(numbersIn(plain));
  if (!size || (words.length > 0 && signs.length !== 1) || plain.includes('-'))
    return refuse('positionUnreadable');
  if (size.problem) return size;
  if (size.value >= (signs.length > 0 ? 30 : 360)) return refuse('positionUnreadable');
  return { value: [size.value + (signs.length > 0 ? signStartDeg(signs[0]) : 0)] };
}

function readFraction(plain: string): Meanings {
  const match = /^(\d*[.,]?\d+) ?(?:\/ ?([1-9]\d*)|(%))?$/.exec(plain);
  return match
    ? { value: [decimal(match[1]) / (match[3] ? 100 : Number(match[2] ?? 1))] }
    : refuse('fractionUnreadable');
}

const READERS: Record<FigureKind, (plain: string) => Meanings> = {
  time: readTime,
  duration: readDuration,
  date: (plain) => only(parseDayNumber(plain)),
  position: readPosition,
  arc: (plain) => readSigned(plain.replace('d', '°'), `°'"`) ?? refuse('arcUnreadable'),
  fraction: readFraction,
};

export function readAnswer(kind: FigureKind, text: string): Meanings {
  return READERS[kind](tidy(text));
}
