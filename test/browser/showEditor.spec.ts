import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const ROW_HEIGHT = 72;

/** Slide n has the caption "Photo n". */
function createShow(slideCount: number, title = 'Trip') {
  return {
    title,
    slides: Array.from({ length: slideCount }, (_, index) => ({ caption: `Photo ${index + 1}` })),
  };
}

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getRows = (page: Page) => getButton(page, /^Edit slide/);
const getRow = (page: Page, slideNumber: number, photoNumber = slideNumber) =>
  getButton(page, `Edit slide ${slideNumber}, Photo ${photoNumber}`);
const getHandle = (page: Page, slideNumber: number) =>
  getButton(page, `Reorder slide ${slideNumber}`);

function getStoredCaptions(page: Page) {
  return page.evaluate(() =>
    window.preview?.fakes.database
      .query('SELECT caption FROM Slide ORDER BY position')
      .map(({ caption }) => caption),
  );
}

/** Lets a gesture's last event be rendered, however slow the machine. */
async function waitForFrames(page: Page, frameCount = 3) {
  for (let index = 0; index < frameCount; index += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Presses the center of `element` and moves the pointer, without releasing it. */
async function pullElement(element: Locator, deltaX: number, deltaY: number) {
  const page = element.page();
  await element.hover();
  await waitForFrames(page);
  const box = await element.boundingBox();
  if (!box) {
    throw new Error('pullElement: element has no bounding box');
  }
  await page.mouse.down();
  const stepCount = 16;
  for (let step = 1; step <= stepCount; step += 1) {
    await waitForFrames(page, 1);
    await page.mouse.move(
      box.x + box.width / 2 + (deltaX * step) / stepCount,
      box.y + box.height / 2 + (deltaY * step) / stepCount,
    );
  }
  await waitForFrames(page);
}

/** Overshoots a little, because a gesture's first points do not move the row. */
async function dragRow(page: Page, slideNumber: number, rowCount: number) {
  await pullElement(
    getHandle(page, slideNumber),
    0,
    (rowCount + Math.sign(rowCount) / 4) * ROW_HEIGHT,
  );
  await page.mouse.up();
}

async function scrollToSlide(page: Page, slideNumber: number) {
  await getRow(page, 1).hover();
  await page.mouse.wheel(0, (slideNumber - 2) * ROW_HEIGHT);
  await expect(getRow(page, slideNumber)).toBeInViewport();
}

test('a first show is created, named, captioned and played', async ({ page, openPreview }) => {
  await openPreview({ scenario: 'empty' });
  await getButton(page, 'Create your first show').click();
  for (const name of ['forest-stream', 'summit-sunset', 'rome-colosseum']) {
    await page.getByRole('checkbox', { name }).check();
  }
  await getButton(page, 'Add').click();
  await expect(getRows(page)).toHaveCount(3);

  await getButton(page, /^Rename /).click();
  await page.getByLabel('Title').fill('Our summer');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Our summer' })).toBeVisible();
  await getButton(page, 'Edit slide 1').click();
  await page.getByRole('textbox', { name: 'Caption' }).pressSequentially('By the stream');
  await getButton(page, 'Done').click();
  await getButton(page, 'Play').click();

  await expect(getRows(page)).toHaveCount(0);
  await expect(page.getByText('By the stream').filter({ visible: true })).toBeVisible();
});

test.describe('in a short show', () => {
  test.beforeEach(async ({ page, openPreview }) => {
    await openPreview({ shows: [createShow(3)] });
    await getButton(page, 'Open Trip').click();
  });

  test('dragging the last row to the top stores the new order', async ({ page }) => {
    await dragRow(page, 3, -2);

    await expect.poll(() => getStoredCaptions(page)).toEqual(['Photo 3', 'Photo 1', 'Photo 2']);
  });

  test('a long press lifts a row too', async ({ page }) => {
    await getRow(page, 1).hover();
    await page.mouse.down();
    await expect(page.getByText('Photo 1')).toHaveCount(2);

    await page.mouse.move(200, 640, { steps: 40 });
    await page.mouse.up();

    await expect(getRow(page, 3, 1)).toBeVisible();
  });

  test('a row snaps back if the write fails, and can be dragged again', async ({ page }) => {
    await page.evaluate(() => window.preview?.fakes.faults.failNextWrite());
    const initialBox = await getRow(page, 3).boundingBox();

    await dragRow(page, 3, -2);
    await expect(page.getByText("Couldn't move that slide")).toBeVisible();
    await expect.poll(() => getRow(page, 3).boundingBox()).toEqual(initialBox);
    // In a browser, the list accepts the next drag only once the toast has stopped animating.
    await expect(page.getByText("Couldn't move that slide")).toBeHidden();

    await dragRow(page, 3, -1);
    await expect(getRow(page, 2, 3)).toBeVisible();
  });

  test('a drag that an import interrupts leaves no lifted row behind', async ({ page }) => {
    await page.evaluate(() => {
      const library = window.preview?.fakes.photoLibrary;
      library?.picker.queue(['forest-stream']);
      Object.assign(library ?? {}, { copyDurationMs: 3000 });
    });
    await getButton(page, 'Add photos').click();

    await pullElement(getHandle(page, 1), 0, 30);
    await expect(getButton(page, 'Edit slide 4')).toBeVisible();
    await page.mouse.up();

    await expect(page.getByText('Photo 1')).toHaveCount(1);
  });

  test('a tap on a handle leaves the rows usable', async ({ page }) => {
    await getHandle(page, 2).click();

    await getRow(page, 1).click();

    await expect(page.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  });

  test('a swipe removes a row, and Undo brings it back', async ({ page }) => {
    await pullElement(getRow(page, 2), -160, 0);
    await page.mouse.up();
    await expect(getRow(page, 2, 3)).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(getRow(page, 2)).toBeInViewport({ ratio: 1 });
  });

  test('a short swipe neither removes nor opens the row', async ({ page }) => {
    await pullElement(getRow(page, 2), -50, 0);
    await expect(page.getByText('Remove')).toBeVisible();

    await page.mouse.up();

    await expect(page.getByText('Remove')).toBeHidden();
    await expect(getRows(page)).toHaveCount(3);
  });
});

test.describe('in a show of 300 slides', () => {
  test.beforeEach(async ({ page, openPreview }) => {
    await openPreview({ shows: [createShow(300)] });
    await getButton(page, 'Open Trip').click();
  });

  test('a row in the middle lands where it is dropped', async ({ page }) => {
    await scrollToSlide(page, 150);

    await dragRow(page, 150, 2);

    await expect(getRow(page, 152, 150)).toBeVisible();
  });

  test('holding a row at the edge scrolls the list, and the row stays in view', async ({
    page,
  }) => {
    const liftedCaption = page.getByText('Photo 150', { exact: true });
    await scrollToSlide(page, 150);
    await pullElement(getHandle(page, 150), 0, 400);

    // The list scrolls so far that it unmounts the row's original position.
    await expect(getRow(page, 150)).not.toBeAttached({ timeout: 60_000 });
    await expect(liftedCaption).toBeInViewport();
    await page.mouse.move(360, 450, { steps: 8 });
    await waitForFrames(page, 30);
    await page.mouse.up();

    await expect
      .poll(async () => (await getStoredCaptions(page))?.indexOf('Photo 150'))
      .toBeGreaterThan(165);
    await expect(getButton(page, /^Edit slide \d+, Photo 150$/)).toBeInViewport();
  });
});

test('the number of mounted rows does not grow from 300 to 3,000 slides', async ({
  page,
  openPreview,
}) => {
  await openPreview({ shows: [createShow(300, 'Short'), createShow(3000, 'Long')] });

  async function countMountedRows(title: string) {
    await getButton(page, `Open ${title}`).click();
    await scrollToSlide(page, 150);
    // The list mounts its window in batches; these rows are at the window's two ends.
    await expect(getRow(page, 128)).toBeAttached();
    await expect(getRow(page, 172)).toBeAttached();
    const rowCount = await getRows(page).count();
    await getButton(page, 'Back').click();
    return rowCount;
  }

  // Five screens of rows, and the first ten, which the list always keeps.
  const maxRowCount = 70;
  expect(await countMountedRows('Short')).toBeLessThanOrEqual(maxRowCount);
  expect(await countMountedRows('Long')).toBeLessThanOrEqual(maxRowCount);
});
