/** The app's bundled data, opened in Node for the inspect command, the tests and the benchmarks. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Ephemeris, openEphemeris } from '@/core/ephemeris/ephemeris';
import type { ZoneTableData } from '@/core/zones/tableFormat';
import { tableLookup } from '@/core/zones/tableLookup';
import type { ZoneLookup } from '@/core/zones/zoneLookup';
import { type Atlas, sqliteAtlas } from '@/services/atlas/atlas';

import { connectInMemory } from './sqlite';

function read(name: string): Buffer {
  return readFileSync(join(__dirname, '../../assets/data', name));
}

export const ephemeris: Ephemeris = openEphemeris(new Uint8Array(read('ephemeris.bin')).buffer);
export const zones: ZoneLookup = tableLookup(JSON.parse(read('zones.tzjson').toString()) as ZoneTableData);
export const atlas: Atlas = sqliteAtlas(() => connectInMemory(read('atlas.db')));
