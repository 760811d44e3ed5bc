/** A student with an ephemeris and a calculator, who may make one slip. It shares no arithmetic with the app's worksheet. */
import { greenwichSiderealDeg } from '@/core/ephemeris/orientation';
import { ephemeris } from '@/dev/node/bundledData';

import { at } from './reference';

const rad = Math.PI / 180;
const modulo = (value, period) => ((value % period) + period) % period;

function figure(value, tolerance, period) {
  const distanceTo = (other) =>
    Math.abs(period ? modulo(value - other.value + period / 2, period) - period / 2 : value - other.value);
  return { value: period ? modulo(value, period) : value, tolerance, distanceTo };
}
const time = (hours) => figure(3600 * hours, 2, 86_400);

export function workByHand({ localDate, localTime, tzOffsetAstro, dst, latitude, longitude }, slip) {
  const [hour, minute] = localTime.split(':').map(Number);
  const summer = { dstForgotten: 0, dstAdded: dst ? -1 : 1 }[slip] ?? Number(dst);
  const total = hour + minute / 60 - summer + (slip === 'zoneSignReversed' ? -tzOffsetAstro : tzOffsetAstro);
  const ut = modulo(total, 24);
  const day = Date.parse(localDate) / 86_400_000 + (slip === 'dateNotChanged' ? 0 : Math.floor(total / 24));
  const [today, tomorrow] = [0, 1].map((days) =>
    at((day + days + (slip === 'noonForMidnight' ? 0.5 : 0)) * 86_400_000),
  );

  const acceleration = slip === 'accelerationLeftOut' ? 0 : (9.8565 * ut) / 3600;
  const sidereal =
    greenwichSiderealDeg(today) / 15 +
    ut +
    acceleration +
    (slip === 'longitudeReversed' ? -longitude : longitude) / 15;
  const [ramc, obliquity] = [15 * sidereal * rad, 23.44 * rad];
  const midheaven = Math.atan2(Math.sin(ramc), Math.cos(ramc) * Math.cos(obliquity));
  const ascendant = Math.atan2(
    Math.cos(ramc),
    -Math.sin(ramc) * Math.cos(obliquity) - Math.tan(latitude * rad) * Math.sin(obliquity),
  );

  const places = ['sun', 'moon', 'mercury', 'saturn', 'meanNode'].map((body) => {
    const [before, after] = [today, tomorrow].map(
      (instant) => ephemeris.at(instant).position(body).longitude,
    );
    const motion = modulo(after - before + 180, 360) - 180;
    return [
      `interpolated.${body}`,
      figure(before + ((slip === 'retrogradeAdded' ? Math.abs(motion) : motion) * ut) / 24, 1 / 60, 360),
    ];
  });
  return {
    universalTime: time(ut),
    greenwichDate: figure(day, 0),
    localSidereal: time(sidereal),
    'midheaven.midheaven': figure(midheaven / rad, 5 / 60, 360),
    'ascendant.ascendant': figure(ascendant / rad, 5 / 60, 360),
    ...(latitude < 0 && { southernSidereal: time(sidereal + 12) }),
    ...Object.fromEntries(places),
  };
}
