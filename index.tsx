/** The entry point of a phone build. */
import '@expo/metro-runtime';

import { commonServices } from '@/services/common';
import { excludeLibraryFromCloudBackup } from '@/services/phone/cloudBackup';
import { phoneDevice } from '@/services/phone/device';

import { startApp } from './Root';

const common = commonServices();
startApp({
  ...common,
  ...phoneDevice(),
  openLibrary: () => excludeLibraryFromCloudBackup().then(common.openLibrary),
});
