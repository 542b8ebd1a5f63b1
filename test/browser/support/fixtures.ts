import { test as baseTest, expect } from '@playwright/test';
import type { FakePlatform } from '../../../dev/platform';
import type { Seed } from '../../../dev/seed/scenarios';

/** The first load also waits for Vite to bundle the dependencies. */
const LAUNCH_TIMEOUT_MS = 90_000;

interface PreviewOptions extends Seed {
  platform?: FakePlatform;
  fontScale?: number;
}

interface Fixtures {
  /** Opens the app, by default on the `sample` scenario. `window.preview.fakes` drives the fakes. */
  openPreview(options?: PreviewOptions): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  /** Fails the test on a page error, a console error or a request to another host. */
  page: async ({ page, baseURL }, use) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.stack ?? error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Non-local request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(page);
    expect(problems).toEqual([]);
  },

  openPreview: async ({ page }, use) => {
    await use(async ({ platform = 'ios', fontScale = 1, ...seed } = {}) => {
      await page.addInitScript((value) => {
        window.previewSeed = value;
      }, seed);
      const query = `frame=none&platform=${platform}&fontScale=${fontScale}`;
      await page.goto(`/?${query}`, { timeout: LAUNCH_TIMEOUT_MS });
      await page.waitForFunction(() => window.preview, null, { timeout: LAUNCH_TIMEOUT_MS });
    });
  },
});

export { expect };
