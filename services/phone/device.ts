/** Builds the services that only a phone has. Their libraries cannot be imported in a browser. */
import Constants, { ExecutionEnvironment } from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { DeviceServices } from '../services';
import { phoneFiles } from './files';
import { PhoneMap } from './PhoneMap';
import { PhonePicker } from './PhonePicker';

/** Android crashes if a map mounts with no Google key. Expo Go brings its own. */
function canShowMap(): boolean {
  const hasKey =
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasMapsKey === true;
  return Platform.OS !== 'android' || hasKey;
}

/** Android's own feedback constants need no permission to vibrate. */
function haptic(occasion: 'choice' | 'success'): Promise<void> {
  if (Platform.OS === 'android') {
    return Haptics.performAndroidHapticsAsync(
      occasion === 'choice' ? Haptics.AndroidHaptics.Clock_Tick : Haptics.AndroidHaptics.Confirm,
    );
  }
  return occasion === 'choice'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function phoneDevice(): DeviceServices {
  return {
    MapView: canShowMap() ? PhoneMap : null,
    datePicker: { View: PhonePicker, isDialog: Platform.OS === 'android' },
    files: phoneFiles,
    // A phone that cannot give this feedback loses nothing by it.
    vibrate: (occasion) => void haptic(occasion).catch(() => undefined),
  };
}
