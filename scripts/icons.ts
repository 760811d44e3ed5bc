/** Draws the app's mark, a wheel of twelve cusps with its horizon, and writes the icons in assets/images. */
import { chromium } from '@playwright/test';

import { range } from '@/core/math/numbers';
import { onCircle, bandPath, spokePath } from '@/core/wheel/geometry';
import { chromiumOptions } from '@/dev/node/chromium';
import { colors } from '@/theme';

import { writeAsset } from './assets';

const star = range(8).map((corner) => onCircle(corner % 2 === 0 ? 30 : 7.5, 45 * corner));
const MARK = `<g fill="${colors.accent}">
  <path d="${range(10)
    .map((house) => bandPath(211 + 30 * house, 28, 74, 100))
    .join('')}"/>
  <path d="${range(12)
    .map((cusp) => spokePath(30 * cusp, 42, 62))
    .join('')}" stroke="${colors.secondary}" stroke-width="2.4" stroke-linecap="round" opacity="0.7"/>
  <polygon points="${star.map(({ x, y }) => `${x},${y}`).join(' ')}"/>
  <circle cx="87" r="11" fill="${colors.text}"/>
</g>`;
const GROUND = `radial-gradient(circle at 50% 42%, ${colors.control}, ${colors.page} 75%)`;

/** `reach` is half the side, where the mark's radius is 100. Android crops an adaptive icon to its middle 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, reach: 142, background: GROUND },
  { name: 'mark', side: 1024, reach: 190, background: 'none' },
  { name: 'favicon', side: 64, reach: 112, background: colors.page },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, side, reach, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(
      `<svg viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}" style="position: fixed; inset: 0; background: ${background}">${MARK}</svg>`,
    );
    writeAsset(`images/${name}.png`, await page.screenshot({ omitBackground: background === 'none' }));
  }
  await browser.close();
}

void main();
