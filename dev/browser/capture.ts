import type { CommonServices } from '@/services/services';

const IGNORED = 'data-html2canvas-ignore';

/** In a browser view-shot first copies the whole page, which is slow for each drawing. So the others are marked to be skipped. */
export function skippingOtherDrawings(
  capture: CommonServices['capturePicture'],
): CommonServices['capturePicture'] {
  return (view) => {
    for (const drawing of document.querySelectorAll('svg')) {
      drawing.toggleAttribute(IGNORED, !(view as unknown as HTMLElement).contains(drawing));
    }
    return capture(view);
  };
}
