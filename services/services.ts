/** Everything outside the app's own code. An entry point builds this value and hands it in. */
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import type { Coordinates } from '@/core/math/globe';
import type { DateTime } from '@/core/time/calendar';
import type { ZoneLookup } from '@/core/zones/zoneLookup';

import type { Atlas } from './atlas/atlas';
import type { Library } from './library/library';
import type { LocationResult } from './location';
import type { SettingsStore } from './settingsStore';

/** These are real wherever the app runs. */
export interface CommonServices {
  openLibrary(): Promise<Library>;
  settings: SettingsStore;
  loadEphemeris(): Promise<Ephemeris>;
  loadZones(): Promise<ZoneLookup>;
  atlas: Atlas;
  locate(): Promise<LocationResult>;
  watchConnection(report: (isOnline: boolean) => void): () => void;
  openInBrowser(url: string): Promise<unknown>;
  readClipboard(): Promise<string>;
  capturePicture(view: View): Promise<string>;
  newId(): string;
  /** Milliseconds since 1970. */
  now(): number;
}

export interface MapViewProps {
  pin: Coordinates;
  onMove(pin: Coordinates): void;
  /** The map's tiles did not come. */
  onFail(): void;
}

export interface PickerViewProps {
  mode: keyof DateTime;
  value: DateTime;
  onChange(value: DateTime): void;
  onDismiss(): void;
}

export const MEDIA_TYPES = {
  png: 'image/png',
  json: 'application/json',
  csv: 'text/csv',
  aaf: 'text/plain',
  txt: 'text/plain',
};

export interface OutgoingFile {
  name: string;
  extension: keyof typeof MEDIA_TYPES;
  /** Base64 for a PNG, otherwise text. */
  content: string;
}

export interface WrittenFile {
  /** False if the permission is denied. */
  saveToPhotos(): Promise<boolean>;
  /** The share sheet does not say whether the user sent the file or cancelled. */
  share(): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  writeTemporary(file: OutgoingFile): Promise<WrittenFile>;
  /** Called at start-up, since another app may still be reading a file just after it was shared. */
  clearTemporary(): Promise<void>;
}

/** Only a phone has these. */
export interface DeviceServices {
  /** Null where a map cannot be shown at all. */
  MapView: ComponentType<MapViewProps> | null;
  /** Android's picker is a dialog of its own; another has to be put in a sheet. */
  datePicker: { View: ComponentType<PickerViewProps>; isDialog: boolean };
  files: Files;
  vibrate(occasion: 'choice' | 'success'): void;
}

export type Services = CommonServices & DeviceServices;
