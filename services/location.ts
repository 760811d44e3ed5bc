/** One foreground reading of the device's position. */
import * as Location from 'expo-location';

import type { Coordinates } from '@/core/math/globe';

import { withTimeout } from './async';

export type LocationResult =
  | ({ outcome: 'found'; accuracyMetres: number | null } & Coordinates)
  | { outcome: 'denied' | 'servicesOff' | 'timedOut' | 'failed' };

/** expo-location has no time-out of its own. */
const TIMEOUT_MILLISECONDS = 20_000;

export async function locate(): Promise<LocationResult> {
  try {
    // With services off, iOS reports the permission as denied; so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return { outcome: 'servicesOff' };
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { outcome: 'denied' };
    // Android's settings dialog would offer Google's network location.
    const reading = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    const position = await withTimeout(reading, TIMEOUT_MILLISECONDS);
    if (!position) return { outcome: 'timedOut' };
    const { latitude, longitude, accuracy } = position.coords;
    return { outcome: 'found', latitude, longitude, accuracyMetres: accuracy };
  } catch {
    return { outcome: 'failed' };
  }
}
