import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { FakeServices } from '../../dev/fakeServices';
import type { Seed } from '../../dev/seed/scenarios';
import { test } from '../browser/support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const ANIMATION_MS = 500;

export type Step = (page: Page) => Promise<unknown>;

const findControl = (page: Page, name: string | RegExp, role = 'button') =>
  page.getByRole(role, { name, exact: true }).first();

export const press =
  (name: string | RegExp, role?: string): Step =>
  (page) =>
    findControl(page, name, role).click();

export const longPress =
  (name: string): Step =>
  (page) =>
    findControl(page, name).click({ delay: 800 });

export const typeText =
  (label: string, text: string): Step =>
  (page) =>
    page.getByLabel(label, { exact: true }).fill(text);

export const waitForText =
  (text: string | RegExp): Step =>
  (page) =>
    page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .scrollIntoViewIfNeeded({ timeout: 30_000 });

/** `change` runs in the page, so it cannot use variables from outside. */
export const changeFakes =
  (change: (fakes: FakeServices) => unknown): Step =>
  (page) =>
    page.evaluate(`void (${change})(window.preview.fakes)`);

export const relaunch: Step = (page) => page.evaluate(() => window.preview?.relaunch());

export const leaveAndReturn = changeFakes(({ appStateMonitor }) => {
  appStateMonitor.leaveApp();
  appStateMonitor.returnToApp();
});

/** Writes `screenshots/<size>/<name>-<scheme>.png` after running `steps`. */
export function captureState(name: string, seed: Seed, ...steps: Step[]) {
  test(name, async ({ page, openPreview }, { project }) => {
    await openPreview({ ...seed, fontScale: project.metadata.fontScale });
    for (const step of steps) {
      await step(page);
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, project.name, `${name}-${colorScheme}.png`),
        style: '* { caret-color: transparent }',
      });
    }
  });
}
