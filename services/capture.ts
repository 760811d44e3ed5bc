/** Captures a view as a PNG. view-shot stretches a small view, so the view must already be the picture's size. */
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { withTimeout } from './async';

const PICTURE_PIXELS = 2048;
const TIMEOUT_MILLISECONDS = 15_000;

export function pictureSidePoints(): number {
  return PICTURE_PIXELS / PixelRatio.get();
}

/** Width and height, from the PNG's header. */
function pngSize(base64: string): number[] {
  const header = new DataView(
    Uint8Array.from(atob(base64.slice(0, 32)), (byte) => byte.charCodeAt(0)).buffer,
  );
  return [header.getUint32(16), header.getUint32(20)];
}

/** Gives the PNG in base64. */
export async function capturePicture(view: View): Promise<string> {
  // iOS takes points and rounds the pixels up, so it is given a hair less; the others take pixels.
  const side = Platform.OS === 'ios' ? pictureSidePoints() - 1e-3 : PICTURE_PIXELS;
  // Without `useRenderInContext`, iOS draws a view that is off the screen as blank.
  const capture = captureRef(view, {
    format: 'png',
    result: 'base64',
    width: side,
    height: side,
    useRenderInContext: true,
  });
  const base64 = await withTimeout(capture, TIMEOUT_MILLISECONDS);
  if (!base64) throw new Error('The picture was not drawn in time.');
  const size = pngSize(base64);
  if (size.some((pixels) => pixels !== PICTURE_PIXELS))
    throw new Error(`The picture came out at ${size.join(' × ')} px.`);
  return base64;
}
