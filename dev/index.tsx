/**
 * The entry point of `npm run dev`. A phone gets the real services, less the iCloud exclusion, whose library
 * Expo Go lacks. A browser gets stand-ins for what only a phone has.
 */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { startApp } from '@/Root';
import { commonServices } from '@/services/common';
import type * as Phone from '@/services/phone/device';

import { skippingOtherDrawings } from './browser/capture';
import { browserDevice } from './browser/device';
import { soleTab } from './browser/soleTab';
import { withSamples } from './samples';

const common = commonServices();
const samplesAsked = process.env.EXPO_PUBLIC_SAMPLE_CHARTS === '1';

if (Platform.OS === 'web') {
  const services = {
    ...common,
    ...browserDevice(),
    openLibrary: () => soleTab().then(common.openLibrary),
    capturePicture: skippingOtherDrawings(common.capturePicture),
  };
  startApp(
    samplesAsked || new URLSearchParams(location.search).has('samples') ? withSamples(services) : services,
  );
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- These libraries throw on import in a browser.
  const { phoneDevice } = require('@/services/phone/device') as typeof Phone;
  const services = { ...common, ...phoneDevice() };
  startApp(samplesAsked ? withSamples(services) : services);
}
