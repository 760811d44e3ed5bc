/** Writes the pictures in docs/images from the browser build, with the sample charts and a fixed date. */
import { join } from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { chromiumOptions } from '@/dev/node/chromium';
import { serveWebBuild } from '@/dev/node/webBuild';

const FOLDER = join(__dirname, '../docs/images');
const NOW = '2027-03-20T09:00:00Z';
const SETTLE_MILLISECONDS = 1200;

const ROUTES = {
  chart: '/chart/london',
  crowded: '/chart/eclipse',
  transits: '/chart/london/transits',
  working: '/chart/london/working',
  list: '/',
  aspects: '/chart/london/aspects',
  timeline: '/chart/london/timeline',
  month: '/month',
};

async function open(browser: Browser, url: string): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });
  await page.addInitScript((now) => {
    const start = Date.parse(now);
    Date.now = () => start + Math.floor(performance.now());
  }, NOW);
  await page.goto(`${url}?samples`);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  return page;
}

async function main(): Promise<void> {
  const [server, browser] = await Promise.all([serveWebBuild(), chromium.launch(chromiumOptions())]);
  for (const [name, route] of Object.entries(ROUTES)) {
    const page = await open(browser, server.address + route);
    await page.screenshot({ path: join(FOLDER, `${name}.jpg`), quality: 88 });
    await page.close();
  }
  await browser.close();
  server.close();
}

void main();
