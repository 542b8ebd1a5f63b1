import { dragRow, getRowCaptions, openShowEditor } from '../show-editor/showEditorDriver';

test('check 2: reorder slides', async () => {
  const app = await openShowEditor({
    slides: [{ caption: 'A' }, { caption: 'B' }, { caption: 'C' }],
  });

  await dragRow(app, 2, 0);
  await app.press('Back');
  await app.press('Open Trip');

  expect(getRowCaptions()).toEqual(['C', 'A', 'B']);
});
