/** Our side of each call to a phone's libraries, whose native halves are replaced here. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { PNG } from 'pngjs';
import { PixelRatio, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';

import { capturePicture, pictureSidePoints } from '@/services/capture';
import { locate } from '@/services/location';
import { excludeLibraryFromCloudBackup } from '@/services/phone/cloudBackup';
import { phoneDevice } from '@/services/phone/device';
import { PhoneMap } from '@/services/phone/PhoneMap';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: {} } },
}));
jest.mock('expo-location');
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const isAndroid = Platform.OS === 'android';
beforeEach(() => jest.useFakeTimers());

describe('location', () => {
  const coords = { latitude: 1, longitude: 2, accuracy: 5 };
  test.each(
    [
      [
        { outcome: 'found', latitude: 1, longitude: 2, accuracyMetres: 5 },
        true,
        true,
        async () => ({ coords }),
      ],
      [{ outcome: 'servicesOff' }, false, false],
      [{ outcome: 'denied' }, true, false],
      [{ outcome: 'failed' }, true, true, () => Promise.reject(new Error('no fix'))],
      [{ outcome: 'timedOut' }, true, true, () => new Promise(() => undefined)],
    ].map(([expected, isOn, granted, read]) => ({ expected, isOn, granted, read })),
  )('$expected.outcome', async ({ expected, isOn, granted, read }) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockImplementation(read);
    const result = locate();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toEqual(expected);
  });
});

describe('capture', () => {
  const header = (pixels) => {
    const png = PNG.sync.write(new PNG({ width: 1, height: 1 }));
    for (const offset of [16, 20]) png.writeUInt32BE(pixels, offset);
    return png.toString('base64');
  };

  test.each([1, 2, 2.625, 3, 3.5])('is 2048 px at a pixel ratio of %d', async (ratio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    captureRef.mockImplementation(async (_view, { width }) =>
      header(isAndroid ? width : Math.ceil(width * ratio)),
    );
    expect(pictureSidePoints() * ratio).toBeCloseTo(2048);
    expect(await capturePicture({})).toBe(header(2048));
  });

  test('refuses another size, and gives up on a view that is never drawn', async () => {
    captureRef.mockResolvedValueOnce(header(683)).mockReturnValueOnce(new Promise(() => undefined));
    await expect(capturePicture({})).rejects.toThrow('683 × 683');
    await Promise.all([
      expect(capturePicture({})).rejects.toThrow('not drawn in time'),
      jest.advanceTimersByTimeAsync(15_000),
    ]);
  });
});

describe('the map', () => {
  test('is never mounted in an Android build with no key', () => {
    expect(phoneDevice().MapView).toBe(isAndroid ? null : PhoneMap);
    Constants.expoConfig.extra.hasMapsKey = true;
    expect(phoneDevice().MapView).toBe(PhoneMap);
  });

  test.each([true, false])(
    'moves its pin, and fails only where Android’s tiles never load (loaded: %s)',
    (isLoaded) => {
      const [onMove, onFail] = [jest.fn(), jest.fn()];
      render(<PhoneMap pin={{ latitude: 1, longitude: 2 }} onMove={onMove} onFail={onFail} />);
      screen
        .UNSAFE_getByType(Marker)
        .props.onDragEnd({ nativeEvent: { coordinate: { latitude: 3, longitude: 4 } } });
      if (isLoaded) act(() => screen.UNSAFE_getByType(MapView).props.onMapLoaded());
      act(() => jest.advanceTimersByTime(15_000));
      expect(onMove).toHaveBeenCalledWith({ latitude: 3, longitude: 4 });
      expect(onFail).toHaveBeenCalledTimes(Number(isAndroid && !isLoaded));
    },
  );
});

test.each(['1879-03-14', '1962-02-05'])('the picker reaches %s, in UTC and with both bounds', (date) => {
  const { View: Picker, isDialog } = phoneDevice().datePicker;
  const onChange = jest.fn();
  render(<Picker mode="date" value={{ date: '1990-01-01', time: '21:00:00' }} onChange={onChange} />);
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  expect(props).toMatchObject({
    timeZoneName: 'UTC',
    minimumDate: new Date('1800-01-01T00:00:00Z'),
    maximumDate: new Date('2399-12-31T23:59:59Z'),
  });
  props.onValueChange({}, new Date(`${date}T21:00:00Z`));
  expect(onChange).toHaveBeenCalledWith({ date, time: '21:00:00' });
  expect(isDialog).toBe(isAndroid);
});

test('on iOS the database’s folder is kept out of iCloud', async () => {
  await excludeLibraryFromCloudBackup();
  const { calls } = jest.requireMock('@dr.pogodin/react-native-fs').mkdir.mock;
  expect(calls).toEqual(isAndroid ? [] : [['/Documents/SQLite', { NSURLIsExcludedFromBackupKey: true }]]);
});
