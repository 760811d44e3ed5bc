/** The Earth's figure, and its delayed tides, which slow the Moon: Folkner et al. 2014, section III.C. */
import { JD_J2000 } from '@/core/time/instant';

import { type Bodies, EARTH, MOON, SUN } from './bodies';
import { addFigure, zonalFigure } from './figures';
import { earthEquatorOfDate } from './frames';
import type { Header } from './inputs';
import { earlierGeocentric, tidalHarmonic } from './tides';
import { intoFrame, turnAboutZ } from './vectors';

const SPIN_RAD_PER_DAY = 2 * Math.PI * 1.00273781191135448;

export function addEarthFigureAndTides(bodies: Bodies, header: Header, jdTt: number): void {
  const equator = earthEquatorOfDate(jdTt);
  const radiusAu = header.RE / header.AU;
  const j2 = header.J2E + (header.J2EDOT * (jdTt - JD_J2000)) / 365.25;
  addFigure(bodies, EARTH, zonalFigure(radiusAu, [j2, header.J3E, header.J4E, header.J5E]), equator, [
    MOON,
    SUN,
  ]);

  // The long-period, diurnal and semi-diurnal bulges each answer to where the raiser was, and are carried on by the spin.
  const bands = [
    { love: header.K2E0, orbitDelayDays: header.TAUE0, spinDelayDays: 0 },
    { love: header.K2E1, orbitDelayDays: header.TAUE1, spinDelayDays: header.TAUER1 },
    { love: header.K2E2, orbitDelayDays: header.TAUE2, spinDelayDays: header.TAUER2 },
  ];
  const harmonics = bands.map(({ love, orbitDelayDays, spinDelayDays }, order) => {
    const earlierEquator = turnAboutZ(equator, -SPIN_RAD_PER_DAY * spinDelayDays);
    const [lunar, solar] = [MOON, SUN].map((raiser) => {
      const point = intoFrame(earlierEquator, earlierGeocentric(bodies, raiser, orbitDelayDays));
      return tidalHarmonic(order, (love * bodies.gm[raiser]) / bodies.gm[EARTH], radiusAu, point);
    });
    return { degree: 2, order, c: lunar.c + solar.c, s: lunar.s + solar.s };
  });
  addFigure(bodies, EARTH, { radiusAu, harmonics }, equator, [MOON]);
}
