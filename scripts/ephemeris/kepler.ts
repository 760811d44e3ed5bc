/** Two-body motion: states from orbital elements, and short hops along an orbit. */
import { RAD_PER_DEG } from '@/core/math/angles';

import { ECLIPTIC_J2000 } from './frames';
import { combine, dot, eulerFrame, outOfFrame, scale, type Vector } from './vectors';

/** In au and au a day. */
export interface State {
  position: Vector;
  velocity: Vector;
}

export interface Elements {
  a_au: number;
  e: number;
  incl_deg: number;
  node_deg: number;
  argperi_deg: number;
  mean_anomaly_deg: number;
}

/** The ICRF state of elliptic elements on the J2000 ecliptic. */
export function stateFromElements(elements: Elements, gm: number): State {
  const { a_au: a, e } = elements;
  const meanAnomaly = elements.mean_anomaly_deg * RAD_PER_DEG;
  let anomaly = meanAnomaly;
  for (let i = 0; i < 20; i++)
    anomaly -= (anomaly - e * Math.sin(anomaly) - meanAnomaly) / (1 - e * Math.cos(anomaly));
  const b = a * Math.sqrt(1 - e * e);
  const anomalyRate = Math.sqrt(gm / a ** 3) / (1 - e * Math.cos(anomaly));
  const anglesDeg: Vector = [elements.node_deg, elements.incl_deg, elements.argperi_deg];
  const orbit = eulerFrame(ECLIPTIC_J2000, scale(anglesDeg, RAD_PER_DEG));
  return {
    position: outOfFrame(orbit, [a * (Math.cos(anomaly) - e), b * Math.sin(anomaly), 0]),
    velocity: outOfFrame(orbit, scale([-a * Math.sin(anomaly), b * Math.cos(anomaly), 0], anomalyRate)),
  };
}

/** The position a fraction of a day away, by Lagrange's f and g series to the fourth order. */
export function positionAfter({ position, velocity }: State, gm: number, days: number): Vector {
  const r2 = dot(position, position);
  const u = gm / (r2 * Math.sqrt(r2));
  const p = dot(position, velocity) / r2;
  const q = dot(velocity, velocity) / r2 - u;
  const f = 1 + u * days * days * (-1 / 2 + days * (p / 2 + (days * (u - 15 * p * p + 3 * q)) / 24));
  const g = days * (1 + u * days * days * (-1 / 6 + (days * p) / 4));
  return combine(position, f, velocity, g);
}
