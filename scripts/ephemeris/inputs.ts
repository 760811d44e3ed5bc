/** Reads JPL's figures from the folder named on the command line; docs/data.md describes each file. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

import { type Elements, type State, stateFromElements } from './kepler';
import type { Vector } from './vectors';

/** The small bodies that the app charts, by minor-planet number. */
export const CHARTED_NUMBERS = { ceres: 1, pallas: 2, juno: 3, vesta: 4, chiron: 2060 };
export type SmallBody = keyof typeof CHARTED_NUMBERS;
export const SMALL_BODIES = Object.keys(CHARTED_NUMBERS) as SmallBody[];

/** The Sun's GM in DE440, with which Horizons makes its elements. */
const HORIZONS_SUN_GM = 2.9591220828411951e-4;

/** The DE431 header, under JPL's names. */
export type Header = Record<string, number>;

export interface CheckPosition {
  body: SmallBody;
  jd_tdb: number;
  x: number;
  y: number;
  z: number;
}

export interface Inputs {
  header: Header;
  /** Barycentric, at the header's epoch. */
  asteroids: (State & { number: number; gm: number })[];
  /** Heliocentric, at J2000. */
  seeds: Record<SmallBody, State>;
  checkPositions: CheckPosition[];
}

export function readInputs(folder: string): Inputs {
  const read = (name: string): string => readFileSync(join(folder, name), 'utf8');
  const rows = <Row>(name: string): Row[] =>
    Papa.parse<Row>(read(name), { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

  const asteroids = rows<Record<string, number>>('de430-asteroids-1969.csv').map((row) => ({
    number: row.number,
    gm: row.gm,
    position: [row.x, row.y, row.z] as Vector,
    velocity: [row.vx, row.vy, row.vz] as Vector,
  }));
  const seeds = Object.fromEntries(
    rows<Elements & { body: SmallBody }>('horizons-elements-j2000.csv').map((row) => [
      row.body,
      stateFromElements(row, HORIZONS_SUN_GM),
    ]),
  ) as Record<SmallBody, State>;
  const [chiron] = (JSON.parse(read('chiron.json')) as { states: { r: Vector; v: Vector }[] }).states;

  return {
    header: JSON.parse(read('de431-constants.json')) as Header,
    asteroids,
    seeds: { ...seeds, chiron: { position: chiron.r, velocity: chiron.v } },
    checkPositions: rows<CheckPosition>('horizons-check-positions.csv'),
  };
}
