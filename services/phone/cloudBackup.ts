/** Keeps the library out of iCloud. Android's automatic backup is turned off in the app's config instead. */
import type * as NativeFiles from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

export async function excludeLibraryFromCloudBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It is linked on iOS alone, and throws on import elsewhere.
    const { mkdir } = require('@dr.pogodin/react-native-fs') as typeof NativeFiles;
    await mkdir(defaultDatabaseDirectory as string, { NSURLIsExcludedFromBackupKey: true });
  }
}
