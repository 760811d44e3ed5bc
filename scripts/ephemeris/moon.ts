/** The Moon's figure to degree 4, its delayed tide, and its mantle's rotation: Folkner et al. 2014, III.D and E. */
import { range } from '@/core/math/numbers';

import { type Bodies, EARTH, MOON, SUN } from './bodies';
import { addFigure, type Harmonic } from './figures';
import type { Header } from './inputs';
import { earlierGeocentric, tidalHarmonic } from './tides';
import { combine, cross, eulerFrame, ICRF, intoFrame, subtract, type Vector } from './vectors';

/** The mantle's Euler angles in radians and its spin in its own frame, or the rates of both. */
export interface Rotation {
  angles: Vector;
  spin: Vector;
}

function rigidHarmonics(header: Header): Harmonic[] {
  return [2, 3, 4].flatMap((degree) =>
    range(degree + 1).map((order) => ({
      degree,
      order,
      c: order === 0 ? -header[`J${degree}M`] : (header[`C${degree}${order}M`] ?? 0),
      s: header[`S${degree}${order}M`] ?? 0,
    })),
  );
}

/** The mantle's principal moments for each unit of the Moon's mass: the whole Moon's less the core's. */
function mantleMoments({ LBET: beta, LGAM: gamma, J2M, IFAC }: Header, radiusAu: number): Vector {
  const unit = (2 * J2M * radiusAu ** 2) / (2 * beta - gamma + beta * gamma);
  return combine([1 - beta * gamma, 1 + gamma, 1 + beta], unit, [1, 1, 1], -IFAC * (1 + beta) * unit);
}

function eulerRates({ angles: [, theta, psi], spin: [x, y, z] }: Rotation): Vector {
  const phiRate = (x * Math.sin(psi) + y * Math.cos(psi)) / Math.sin(theta);
  return [phiRate, x * Math.cos(psi) - y * Math.sin(psi), z - phiRate * Math.cos(theta)];
}

/** Gives a function that adds the figure's forces and returns the rates of the rotation. */
export function lunarFigure(header: Header): (bodies: Bodies, rotation: Rotation) => Rotation {
  const radiusAu = header.AM / header.AU;
  const rigid = rigidHarmonics(header);
  const [a, b, c] = mantleMoments(header, radiusAu);

  return (bodies, rotation) => {
    const { angles, spin } = rotation;
    const angleRates = eulerRates(rotation);
    const earlierMantle = eulerFrame(ICRF, combine(angles, 1, angleRates, -header.TAUM));
    const earthLine = intoFrame(earlierMantle, earlierGeocentric(bodies, MOON, header.TAUM));
    const response = header.K2M * header.EMRAT;
    const harmonics = [0, 1, 2]
      .map((order) => tidalHarmonic(order, response, radiusAu, earthLine))
      .concat(rigid);

    const torque = addFigure(bodies, MOON, { radiusAu, harmonics }, eulerFrame(ICRF, angles), [EARTH, SUN]);
    const net = subtract(torque, cross(spin, [a * spin[0], b * spin[1], c * spin[2]]));
    return { angles: angleRates, spin: [net[0] / a, net[1] / b, net[2] / c] };
  };
}
