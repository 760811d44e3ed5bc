/** Answers zone questions from the bundled table. */
import { uniqueBy } from '@/core/collections';
import { type DateTime, fromIsoDate, toClockSeconds } from '@/core/time/calendar';
import { clockFromOffsets, standardOffsetSeconds, utcOffsetSeconds } from '@/core/time/clock';

import { doubtsAbout, NEAR_KM, questionAbout } from './doubts';
import { keptAt, type Period, periodsOf, readingsOf } from './history';
import { zonesWithin } from './nearby';
import type { ZoneData, ZoneTableData } from './tableFormat';
import type { ZonedPlace, ZoneLookup, ZoneProposal } from './zoneLookup';

/** Further than this from every place, a point is taken to be on the open sea. */
const GUESS_KM = 250;

interface Zone {
  data: ZoneData;
  periods: Period[];
}

function propose({ data, periods }: Zone, place: ZonedPlace, local: DateTime | undefined): ZoneProposal {
  const { timezoneId, countryCode, longitude } = place;
  if (!local) {
    const standard = clockFromOffsets(standardOffsetSeconds(keptAt(periods, longitude, Infinity).clock));
    return { timezoneId, countryCode, clocks: [standard], question: null, skipped: false, doubts: [] };
  }
  const { readings, skipped } = readingsOf(periods, longitude, toClockSeconds(local));
  const [kept, again] = readings;
  const zoneCase = { zone: data, place, date: fromIsoDate(local.date), kept };
  const open = again ? { question: 'repeated' as const, otherClock: again.clock } : questionAbout(zoneCase);
  return {
    timezoneId,
    countryCode,
    clocks: open ? [kept.clock, open.otherClock] : [kept.clock],
    question: open?.question ?? null,
    skipped,
    doubts: doubtsAbout(zoneCase),
  };
}

export function tableLookup(table: ZoneTableData): ZoneLookup {
  const zoneData = new Map(Object.entries(table.zones));
  const opened = new Map<string, Zone>();
  const zoneNamed = (timezoneId: string): Zone | undefined => {
    const data = zoneData.get(timezoneId) ?? zoneData.get(table.links[timezoneId]);
    if (data && !opened.has(timezoneId)) opened.set(timezoneId, { data, periods: periodsOf(data) });
    return opened.get(timezoneId);
  };

  const proposalFor: ZoneLookup['proposalFor'] = (place, local) => {
    const zone = zoneNamed(place.timezoneId);
    return zone ? propose(zone, place, local) : null;
  };

  return {
    proposalFor,
    clockAt(place, unixSeconds) {
      const zone = zoneNamed(place.timezoneId);
      return zone ? keptAt(zone.periods, place.longitude, unixSeconds).clock : null;
    },
    offsetFor(latitude, longitude, local) {
      const point = { latitude, longitude };
      const near = zonesWithin(table.cells, point, NEAR_KM);
      const zones = near.length > 0 ? near : zonesWithin(table.cells, point, GUESS_KM).slice(0, 1);
      const proposals = zones.flatMap((zone) => proposalFor({ ...point, ...zone }, local) ?? []);
      if (proposals.length === 0) return null;
      return {
        // With no date, two zones that agree today may still have differed, so both are offered.
        proposals: local ? uniqueBy(proposals, ({ clocks }) => utcOffsetSeconds(clocks[0])) : proposals,
        remoteKm: near.length > 0 ? null : zones[0].distanceKm,
      };
    },
  };
}
