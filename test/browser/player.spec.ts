import type { Page } from '@playwright/test';
import type { SlideSeed } from '../../dev/seed/seedRows';
import { test as baseTest, expect } from './support/fixtures';

const CENTER = { x: 195, y: 380 };
const WINDOW_WIDTH = 390;

type Point = typeof CENTER;

const test = baseTest.extend<{ playShow(slideCount: number, durationSec?: number): Promise<void> }>(
  {
    playShow: async ({ page, openPreview }, use) => {
      await use(async (slideCount, durationSec = 60) => {
        const slides: SlideSeed[] = Array.from({ length: slideCount }, (_, index) => ({
          caption: `Caption ${index + 1}`,
          durationSec,
        }));
        await openPreview({ shows: [{ title: 'Trip', slides }] });
        await page.getByRole('button', { name: 'Play Trip' }).click();
        await expect(getCaption(page, 1)).toBeVisible();
      });
    },
  },
);

const getCaption = (page: Page, slideNumber: number) =>
  page.getByText(`Caption ${slideNumber}`, { exact: true });

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function getPhotoBox(page: Page, slideNumber = 1) {
  const box = await page.locator(`img[src$="photo-${slideNumber}-display.jpg"]`).boundingBox();
  return box ?? { x: 0, y: 0, width: 0, height: 0 };
}

/** The photo's width as a multiple of the window's. */
async function getPhotoScale(page: Page, slideNumber = 1): Promise<number> {
  return (await getPhotoBox(page, slideNumber)).width / WINDOW_WIDTH;
}

async function drag(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

async function pinch(page: Page, fromDistance: number, toDistance: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const distance = fromDistance + ((toDistance - fromDistance) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-0.5, 0.5].map((side, id) => ({
        id,
        x: CENTER.x + side * distance,
        y: CENTER.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** A screen reader keeps the controls visible, however slow the machine is. */
async function keepControlsVisible(page: Page): Promise<void> {
  await page.evaluate(() => window.preview?.fakes.accessibility.setScreenReaderEnabled(true));
}

test('a show plays to its end, and Close returns to the list', async ({ page, playShow }) => {
  await playShow(3, 2);
  await expect(getButton(page, 'Replay')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Play Trip')).toBeVisible();
});

test('a tap brings back the controls', async ({ page, playShow }) => {
  await playShow(2);
  await expect(getButton(page, 'Pause')).toBeHidden();
  await page.mouse.click(CENTER.x, CENTER.y);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('swiping moves between slides', async ({ page, playShow }) => {
  await playShow(3);
  await drag(page, { x: 330, y: 380 }, { x: 60, y: 390 });
  await expect(getCaption(page, 2)).toBeVisible();
  await drag(page, { x: 60, y: 380 }, { x: 330, y: 370 });
  await expect(getCaption(page, 1)).toBeVisible();
});

test('swiping down closes the player', async ({ page, playShow }) => {
  await playShow(3);
  await drag(page, { x: 195, y: 300 }, { x: 205, y: 600 });
  await expect(getButton(page, 'Play Trip')).toBeVisible();
});

test('a double tap zooms in, and another zooms out', async ({ page, playShow }) => {
  await playShow(2);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(2.5, 1);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(1, 1);
});

test('a zoom holds the slide until it ends', async ({ page, playShow }) => {
  await playShow(3, 5);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await page.waitForTimeout(6000);
  await expect(page.getByRole('img', { name: 'Photo 1 of 3' })).toBeVisible();
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect(getCaption(page, 2)).toBeVisible();
});

test('dragging a zoomed photo pans it as far as its edge', async ({ page, playShow }) => {
  await playShow(3);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(2.5, 1);
  await drag(page, { x: 10, y: 380 }, { x: 380, y: 380 });
  await expect.poll(async () => (await getPhotoBox(page)).x).toBeCloseTo(0, 0);
  expect(await getPhotoScale(page)).toBeCloseTo(2.5, 1);
});

test('the next slide starts unzoomed', async ({ page, playShow }) => {
  await playShow(3);
  await keepControlsVisible(page);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(2.5, 1);
  await getButton(page, 'Next slide').click();
  await expect.poll(() => getPhotoScale(page, 2)).toBeCloseTo(1, 1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms in and out', async ({ page, playShow }) => {
    await playShow(2);
    await pinch(page, 60, 300);
    await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(2);
    await pinch(page, 340, 30);
    await expect.poll(() => getPhotoScale(page)).toBeCloseTo(1, 1);
    await expect(getCaption(page, 1)).toBeVisible();
  });
});

test('the strip scrolls to a distant slide and centers it', async ({ page, playShow }) => {
  await playShow(300);
  await keepControlsVisible(page);
  const thumbnail = getButton(page, 'Go to slide 153');
  await getButton(page, 'Go to slide 1').hover();
  await page.mouse.wheel(150 * 48, 0);
  await thumbnail.click();

  await expect(getCaption(page, 153)).toBeVisible();
  await expect
    .poll(async () => {
      const box = await thumbnail.boundingBox();
      return box && Math.round(box.x + box.width / 2);
    })
    .toBe(CENTER.x);
  expect(await page.getByRole('button', { name: /^Go to slide/ }).count()).toBeLessThan(70);
});

test('the caption clears the controls in landscape', async ({ page, playShow }) => {
  await playShow(3);
  await keepControlsVisible(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Pause')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => {
      const caption = await getCaption(page, 1).boundingBox();
      const button = await getButton(page, 'Pause').boundingBox();
      return caption && button && caption.y > 0 && caption.y + caption.height < button.y;
    })
    .toBe(true);
});

test.describe('pan and zoom', () => {
  test('enlarges the photo as the slide plays', async ({ page, playShow }) => {
    await playShow(2, 30);
    await keepControlsVisible(page);
    await getButton(page, 'Options').click();
    await page.getByRole('switch', { name: 'Pan and zoom' }).click();
    await page.keyboard.press('Escape');
    await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(1.015);
  });

  test('is unavailable under Reduce Motion', async ({ page, playShow }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await playShow(2);
    await keepControlsVisible(page);
    await getButton(page, 'Options').click();
    await expect(page.getByRole('switch', { name: 'Pan and zoom' })).toBeDisabled();
  });
});
