/** Drives the app as a user does. Every test fails on a console error or warning, or a request that leaves the origin. */
import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

export { expect };

const TEST_BIRTH = {
  Name: 'Test',
  Date: '1990-06-15',
  Time: '12:00:00',
  Latitude: '51.50853',
  Longitude: '-0.12574',
  Zone: '+0',
};

function driver(page) {
  const find = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const text = (words) => page.getByText(words).filter({ visible: true });
  const app = {
    find,
    text,
    tap: (name, role = 'button') => find(role, name).click(),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    seesRow: (name) => expect(find('button', name)).toBeVisible(),
    /** Opens a route, with the sample charts in the library. */
    open: (path) => page.goto(`${path}${path.includes('?') ? '&' : '?'}samples`),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await find('textbox', label).fill(value);
    },
    async choose(button, option) {
      await app.tap(button);
      await app.tap(new RegExp(`^${option}`), 'radio');
    },
    async create(fields) {
      await page.goto('/');
      await app.tap('New');
      await app.fill({ ...TEST_BIRTH, ...fields });
      await app.tap('Save');
      await expect(find('img', /^Chart wheel/)).toBeVisible();
    },
    async choosePlace(query) {
      await app.fill({ Place: query });
      await page
        .getByRole('button', { name: new RegExp(`^${query}`) })
        .first()
        .click();
    },
    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
      return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },
    async upload(button, content) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles({ name: 'file.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
    },
    withSettings: (settings) =>
      page.addInitScript(
        (json) => localStorage.setItem('cuspwright.settings', json),
        JSON.stringify(settings),
      ),
  };
  return app;
}

export const test = base.extend({
  async app({ page, context, baseURL }, provide) {
    const faults = [];
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && faults.push(message.text()),
    );
    page.on('pageerror', (error) => faults.push(error.message));
    context.on(
      'request',
      (request) =>
        !request.url().startsWith('data:') &&
        new URL(request.url()).origin !== baseURL &&
        faults.push(request.url()),
    );
    // The clock runs on from the start of 2027.
    await page.addInitScript(() => {
      const { now } = Date;
      const shift = Date.parse('2027-01-01T00:00:00Z') - now();
      Date.now = () => now() + shift;
    });
    await provide(driver(page));
    expect(faults).toEqual([]);
  },
});
