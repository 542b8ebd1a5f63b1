import { screen } from '@testing-library/react-native';
import { openSlideEditor } from '../slide-editor/slideEditorDriver';

test('check 10: library deletion safety', async () => {
  const assetIds = ['forest-stream', 'summit-sunset', 'rome-colosseum'];
  const app = await openSlideEditor({
    slides: [
      { photo: assetIds[0] },
      { photo: assetIds[1], narrationMs: 4000 },
      { photo: assetIds[2] },
    ],
  });
  await app.press('Record');
  await app.advanceTime(1000);
  await app.press('Done');
  await app.press('Back');
  expect(app.fileSystem.getFileNames('narration')).toHaveLength(2);

  await app.longPress('Open Trip');
  await app.press('Delete');
  await app.press('Delete');

  expect(await app.photoLibrary.getAssetStatuses(assetIds)).toEqual([
    'present',
    'present',
    'present',
  ]);
  expect(app.fileSystem.getFileNames('narration')).toEqual([]);
  await app.advanceTime(200);
  expect(screen.getByText('No shows yet')).toBeVisible();
});
