/** Stands in for the document picker, the photo library and the share sheet: files are uploaded and downloaded. */
import { getDocumentAsync } from 'expo-document-picker';

import { safeFileName } from '@/core/text/fileName';
import { once } from '@/services/async';
import { type Files, MEDIA_TYPES } from '@/services/services';

import { showBanner } from './banner';

const BANNER_MILLISECONDS = 4000;

export const browserFiles: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file
      ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },

  async writeTemporary({ name, extension, content }) {
    const fileName = safeFileName(name, extension);
    const download = once(async () => {
      const data = extension === 'png' ? await (await fetch(`data:;base64,${content}`)).blob() : content;
      const href = URL.createObjectURL(new Blob([data], { type: MEDIA_TYPES[extension] }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), BANNER_MILLISECONDS);
      return true;
    });
    return {
      saveToPhotos: download,
      async share() {
        await download();
        const banner = showBanner(`Share sheet stand-in: ${fileName}`);
        setTimeout(() => banner.remove(), BANNER_MILLISECONDS);
      },
    };
  },

  clearTemporary: async () => undefined,
};
