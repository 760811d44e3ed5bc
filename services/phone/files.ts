/** Files on a phone: the document picker, the photo library and the share sheet. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@/core/text/fileName';

import { type Files, MEDIA_TYPES } from '../services';

const EXPORTS_FOLDER = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_FOLDER = 'DocumentPicker';

export const phoneFiles: Files = {
  async pick() {
    // Chart files have no registered type, so the picker must offer every file.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, bytes: () => file.bytes() };
  },

  async writeTemporary({ name, extension, content }) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, safeFileName(name, extension));
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding: extension === 'png' ? 'base64' : 'utf8' });
    return {
      async saveToPhotos() {
        // Write-only, and none of Android's permissions to read media.
        const { granted } = await requestPermissionsAsync(true, []);
        if (granted) await Asset.create(file.uri);
        return granted;
      },
      share: () => shareAsync(file.uri, { mimeType: MEDIA_TYPES[extension] }),
    };
  },

  async clearTemporary() {
    for (const name of [EXPORTS_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
