/** Builds the services that are the same on phones and in a browser. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';

import atlasAsset from '@/assets/data/atlas.db';
import ephemerisAsset from '@/assets/data/ephemeris.bin';
import zonesAsset from '@/assets/data/zones.tzjson';
import { openEphemeris } from '@/core/ephemeris/ephemeris';
import type { ZoneTableData } from '@/core/zones/tableFormat';
import { tableLookup } from '@/core/zones/tableLookup';

import { sqliteAtlas } from './atlas/atlas';
import { capturePicture } from './capture';
import { openLibrary } from './library/library';
import { locate } from './location';
import { watchConnection } from './network';
import type { CommonServices } from './services';
import { settingsStore } from './settingsStore';

/** On a phone this reads a local file: nothing is downloaded. */
async function readAsset(module: number): Promise<Response> {
  const asset = await Asset.fromModule(module).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  if (!response.ok) throw new Error(`${asset.name} could not be read.`);
  return response;
}

export function commonServices(): CommonServices {
  return {
    openLibrary: async () => openLibrary(await openDatabaseAsync('library.db')),
    settings: settingsStore(AsyncStorage),
    loadEphemeris: async () => openEphemeris(await (await readAsset(ephemerisAsset)).arrayBuffer()),
    loadZones: async () => tableLookup((await (await readAsset(zonesAsset)).json()) as ZoneTableData),
    // Held in memory: a copy on disk could be left empty by an interrupted launch, or stale by an update.
    atlas: sqliteAtlas(async () =>
      deserializeDatabaseAsync(new Uint8Array(await (await readAsset(atlasAsset)).arrayBuffer())),
    ),
    locate,
    watchConnection,
    openInBrowser: (url) => openBrowserAsync(url),
    readClipboard: () => getStringAsync(),
    capturePicture,
    newId: () => randomUUID(),
    now: () => Date.now(),
  };
}
