/** On expo-file-system's own in-memory mock. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { decodeText } from '@/core/exchange/chartFile';
import { phoneFiles } from '@/services/phone/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([true, false])(
  'a picture is written under a safe name, shared, and cleaned up later (permission: %s)',
  async (granted) => {
    requestPermissionsAsync.mockResolvedValue({ granted });
    const written = await phoneFiles.writeTemporary({
      name: '../Ann: #1?',
      extension: 'png',
      content: 'AQID',
    });
    expect(await written.saveToPhotos()).toBe(granted);
    await written.share();

    const [uri, options] = shareAsync.mock.calls[0];
    expect([uri, options]).toEqual([
      expect.stringMatching(/cache\/exports\/Ann-1\.png$/),
      { mimeType: 'image/png' },
    ]);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(Asset.create.mock.calls).toEqual(granted ? [[uri]] : []);

    await phoneFiles.clearTemporary();
    expect(new File(uri).exists).toBe(false);
  },
);

test('a cancelled picker gives nothing, and a picked file is read on a phone’s engine', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(Uint8Array.of(0x5a, 0x6f, 0xeb, 0x92));
  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: file.uri }] });
  expect(await phoneFiles.pick()).toBeNull();
  const picked = await phoneFiles.pick();
  expect([picked.size, decodeText(await picked.bytes())]).toEqual([4, 'Zoë’']);
});
