/** Each request of the inspect command: its fields, and the app's own functions that answer it. */
import { readFileSync, statSync } from 'node:fs';

import * as z from 'zod';

import { MAJOR_ASPECTS } from '@/core/aspects/orbs';
import { castChart } from '@/core/chart/cast';
import { withDeclination } from '@/core/chart/computedChart';
import { ALL_POINTS, PLANETS } from '@/core/chart/points';
import { sortedBy } from '@/core/collections';
import { ayanamsaDeg, AYANAMSAS } from '@/core/ephemeris/ayanamsa';
import { findSkyEvents } from '@/core/events/skyEvents';
import type { Span } from '@/core/events/track';
import { findTransits } from '@/core/events/transits';
import { dateOrderOf, readChartBytes, refuseSize } from '@/core/exchange/chartFile';
import { HOUSE_SYSTEMS } from '@/core/houses/houses';
import { normalizeDeg } from '@/core/math/angles';
import { DATE_ORDERS, type DateOrder, parseDate } from '@/core/parse/date';
import type { Parsed } from '@/core/parse/parsed';
import { parseTime } from '@/core/parse/time';
import { unixSecondsOfMoment } from '@/core/records/chart';
import { castOptionsFor, DEFAULT_SETTINGS, defaultView } from '@/core/records/settings';
import { workChart } from '@/core/study/worksheet';
import { fromClockSeconds, SECONDS_PER_HOUR } from '@/core/time/calendar';
import { unixSecondsAt } from '@/core/time/clock';
import { type Instant, instantOfUnixSeconds, unixSecondsOf } from '@/core/time/instant';
import { layOutWheel, wheelSizeWithin } from '@/core/wheel/layout';
import { GREENWICH, momentAtSite } from '@/core/zones/site';
import { describeLineProblem, describeNote } from '@/i18n/describeImport';
import { describeProblem } from '@/i18n/format';
import { planImport } from '@/services/importPlan';

import { atlas, ephemeris, zones } from '../node/bundledData';

const instant = z.string().transform((text, context) => {
  const isValid = z
    .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()])
    .safeParse(text).success;
  if (!isValid) context.addIssue('expected an ISO 8601 instant');
  return instantOfUnixSeconds(Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text) / 1000);
});
const place = { latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) };
const chart = { ut: instant, ...place, system: z.enum(HOUSE_SYSTEMS).default('placidus') };
const span = { from: instant, to: instant };

const DEFAULTS = castOptionsFor(defaultView(DEFAULT_SETTINGS), DEFAULT_SETTINGS);
const DATED_BODIES = [...PLANETS, 'chiron'] as const;
const PHONE_WIDTH = 390;

function iso(unixSeconds: number): string {
  const { date, time } = fromClockSeconds(unixSeconds);
  return `${date}T${time}Z`;
}

function spanOf({ from, to }: { from: Instant; to: Instant }): Span {
  return { fromJd: from.jdUt, toJd: to.jdUt };
}

function accepted<Value>({ value, problem }: Parsed<Value>): Value {
  if (problem) throw new Error(describeProblem(problem));
  return value;
}

function request<Shape extends z.ZodRawShape>(
  shape: Shape,
  answer: (fields: z.infer<z.ZodObject<Shape>>) => unknown,
): (fields: unknown) => unknown {
  return (fields) => answer(z.object(shape).parse(fields));
}

async function previewImport(path: string, dateOrder: DateOrder | undefined): Promise<unknown> {
  const file = accepted(refuseSize(statSync(path).size) ?? readChartBytes(readFileSync(path)));
  const plan = await planImport(file, {
    atlas,
    zones,
    existing: [],
    choices: new Map(),
    dateOrder: dateOrder ?? dateOrderOf(file).order,
  });
  return {
    charts: plan.additions.map(({ content, notes }) => ({
      name: content.name,
      ut: iso(unixSecondsOfMoment(content)),
      latitude: content.latitude,
      longitude: content.longitude,
      timeKnown: content.timeKnown,
      remarks: notes.map(describeNote),
    })),
    problems: plan.problems.map((problem) => ({ line: problem.line, message: describeLineProblem(problem) })),
    duplicates: plan.duplicates.map(({ line, content }) => ({ line, name: content.name })),
  };
}

export const ANSWERS = {
  sky: request({ ut: instant }, ({ ut }) => {
    const sky = castChart(ephemeris, ut, null, { ...DEFAULTS, points: ALL_POINTS });
    const positions = sky.positions.map((position) => withDeclination(position, sky));
    return Object.fromEntries(positions.map(({ body, house: _house, ...figures }) => [body, figures]));
  }),
  houses: request(
    chart,
    (asked) => castChart(ephemeris, asked.ut, asked, { ...DEFAULTS, houseSystem: asked.system }).houses,
  ),
  ayanamsa: request({ ut: instant, name: z.enum(AYANAMSAS) }, ({ ut, name }) => ayanamsaDeg(name, ut)),
  wheel: request(chart, (asked) => {
    const inner = castChart(ephemeris, asked.ut, asked, { ...DEFAULTS, houseSystem: asked.system });
    const { rings, originDeg } = layOutWheel({ inner }, wheelSizeWithin(PHONE_WIDTH, Infinity));
    return Object.fromEntries(
      rings[0].map(({ body, drawnDeg }) => [body, normalizeDeg(originDeg + drawnDeg)]),
    );
  }),
  places: request({ query: z.string() }, ({ query }) => atlas.search(query)),
  zone: request(
    { timezoneId: z.string(), longitude: place.longitude, localDate: z.string(), localTime: z.string() },
    (asked) => {
      const local = {
        date: accepted(parseDate(asked.localDate)),
        time: accepted(parseTime(asked.localTime)),
      };
      // The latitude bears only on the warnings, which this request does not give.
      const proposal = zones.proposalFor({ ...asked, latitude: 0 }, local);
      if (!proposal) throw new Error(`The zone table has no ${asked.timezoneId}.`);
      const [ut, otherUt] = proposal.clocks.map((clock) => iso(unixSecondsAt(local, clock)));
      return {
        ut,
        ...(proposal.question === 'repeated' && { otherUt }),
        ...proposal.clocks[0],
        skipped: proposal.skipped,
      };
    },
  ),
  import: request({ path: z.string(), dateOrder: z.enum(DATE_ORDERS).optional() }, ({ path, dateOrder }) =>
    previewImport(path, dateOrder),
  ),
  events: request(span, (asked) =>
    findSkyEvents(ephemeris, DATED_BODIES, spanOf(asked), null).map(({ jdUt, ...event }) => ({
      ut: iso(unixSecondsOf({ jdUt })),
      ...event,
    })),
  ),
  transits: request({ natalUt: instant, ...span }, (asked) => {
    const { positions } = castChart(ephemeris, asked.natalUt, null, { ...DEFAULTS, points: DATED_BODIES });
    const hits = DATED_BODIES.flatMap((body) =>
      findTransits(ephemeris, body, spanOf(asked), {
        natal: positions,
        aspects: MAJOR_ASPECTS,
        ayanamsa: null,
      }),
    );
    return sortedBy(hits, ({ jdUt }) => jdUt).map(({ jdUt, passage, ...hit }) => ({
      ut: iso(unixSecondsOf({ jdUt })),
      ...hit,
      passes: passage.exactJds.length,
    }));
  }),
  working: request({ ut: instant, ...place }, ({ ut, ...where }) => {
    const steps = workChart(
      ephemeris,
      momentAtSite(zones, { ...GREENWICH, ...where }, unixSecondsOf(ut)),
      DEFAULTS,
    );
    const figures = Object.fromEntries(steps.map(({ id, value }) => [id, value]));
    return { localSiderealHours: figures.localSidereal / SECONDS_PER_HOUR, steps: figures };
  }),
};
