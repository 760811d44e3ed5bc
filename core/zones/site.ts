/** The clock of a place from which the sky is watched, at any instant. */
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import type { Site } from '@/core/records/place';
import {
  type Clock,
  clockFromOffsets,
  localTimeAt,
  savingSeconds,
  standardOffsetSeconds,
  unixSecondsAt,
  utcOffsetSeconds,
} from '@/core/time/clock';
import type { WallClock } from '@/core/time/stepping';

import type { ZonedPlace, ZoneLookup } from './zoneLookup';

/** Keeps UT. It stands in until the user has chosen a place. */
export const GREENWICH: Site = {
  placeName: 'Greenwich',
  latitude: 51.4779,
  longitude: 0,
  standardSeconds: 0,
  savingSeconds: 0,
};

function zoned({ latitude, longitude, timezoneId = '' }: Site): ZonedPlace {
  return { latitude, longitude, timezoneId };
}

function fixedClock(site: Site): Clock {
  return clockFromOffsets(site.standardSeconds, site.savingSeconds);
}

function clockAtSite(zones: ZoneLookup, site: Site, unixSeconds: number): Clock {
  return zones.clockAt(zoned(site), unixSeconds) ?? fixedClock(site);
}

export function wallClockOf(zones: ZoneLookup, site: Site): WallClock {
  return {
    localAt: (unixSeconds) => localTimeAt(unixSeconds, clockAtSite(zones, site, unixSeconds)),
    unixSecondsAt: (local) =>
      unixSecondsAt(local, zones.proposalFor(zoned(site), local)?.clocks[0] ?? fixedClock(site)),
  };
}

/** An instant as the site's own clocks record it. */
export function momentAtSite(zones: ZoneLookup, site: Site, unixSeconds: number): Moment {
  const clock = clockAtSite(zones, site, unixSeconds);
  const { date, time } = localTimeAt(unixSeconds, clock);
  const { placeName, latitude, longitude, timezoneId } = site;
  return {
    placeName,
    latitude,
    longitude,
    timezoneId,
    ...clock,
    localDate: date,
    localTime: time,
    timeKnown: true,
    oldStyle: false,
  };
}

function siteWith(moment: Moment, timezoneId: string | undefined, saving: number): Site {
  const { placeName, latitude, longitude } = moment;
  return {
    placeName,
    latitude,
    longitude,
    timezoneId,
    standardSeconds: standardOffsetSeconds(moment),
    savingSeconds: saving,
  };
}

/** A birthplace on other dates. With no zone of its own it takes the nearest place's, or else its standard offset. */
export function birthSite(zones: ZoneLookup, birth: Moment): Site {
  return siteWith(
    birth,
    birth.timezoneId ?? zones.offsetFor(birth.latitude, birth.longitude)?.proposals[0].timezoneId,
    0,
  );
}

/** The place of a moment that the user has set. Where they overruled its zone, their offset stands. */
export function chosenSite(zones: ZoneLookup, moment: Moment): Site {
  const site = siteWith(moment, moment.timezoneId, savingSeconds(moment));
  const agrees =
    utcOffsetSeconds(clockAtSite(zones, site, unixSecondsOfMoment(moment))) === utcOffsetSeconds(moment);
  return agrees ? site : { ...site, timezoneId: undefined };
}
