import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page, openPreview }) => {
  await openPreview({ shows: [{ title: 'Trip', slides: [{}, { tags: ['sunset'] }] }] });
  await getButton(page, 'Open Trip').click();
  await getButton(page, 'Edit slide 1').click();
});

test('dragging the slider past its end sets 60 s', async ({ page }) => {
  await page.getByRole('slider', { name: 'Duration' }).hover({ position: { x: 30, y: 22 } });
  await page.mouse.down();
  await page.mouse.move(385, 500, { steps: 12 });
  await page.mouse.up();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Edit slide 1')).toContainText('60 s');
});

test('the caption field grows to display 200 characters', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Caption' });

  await field.fill('A long walk by the lake. '.repeat(8));

  expect(await field.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});

test('choosing a suggestion does not add the half-typed name', async ({ page }) => {
  await page.getByLabel('Add a tag').pressSequentially('su');

  await getButton(page, 'Add tag sunset').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Edit slide 1')).toHaveText('Slide 15 ssunset');
});

test('in landscape the preview stays beside the fields', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Caption' }).fill('Dawn');

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByLabel('Add a tag').scrollIntoViewIfNeeded();

  await expect(page.getByText('Dawn').filter({ visible: true }).first()).toBeInViewport();
  await expect(page.getByLabel('Add a tag')).toBeInViewport();
});
