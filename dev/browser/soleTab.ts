import { once } from '@/services/async';

import { showBanner } from './banner';

/** A browser lets one tab at a time hold the database's files; a second that tries fails for good. So it waits. */
export const soleTab = once(
  () =>
    new Promise<void>((resolve) => {
      let banner: HTMLElement | undefined;
      const timer = setTimeout(
        () => (banner = showBanner('Cuspwright is open in another tab. Close that one to go on here.')),
        1500,
      );
      void navigator.locks.request('cuspwright-library', () => {
        clearTimeout(timer);
        banner?.remove();
        resolve();
        // The lock is held until the tab closes.
        return new Promise(() => undefined);
      });
    }),
);
