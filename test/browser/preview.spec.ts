import { expect, test } from './support/fixtures';

test('the preview opens on the sample shows', async ({ page, openPreview }) => {
  await openPreview();

  await expect(page.getByText('Mountain week')).toBeVisible();
});
