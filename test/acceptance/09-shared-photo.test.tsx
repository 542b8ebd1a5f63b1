import { getRowCaptions } from '../show-editor/showEditorDriver';
import { openSlideEditor } from '../slide-editor/slideEditorDriver';

test('check 9: shared photo independence', async () => {
  const slides = [{ photo: 'summit-sunset', caption: 'At the top' }];
  const app = await openSlideEditor({ slides, otherShows: [{ title: 'Sunsets', slides }] });

  await app.changeText('Caption', 'We made it');
  await app.press('Done');
  expect(getRowCaptions()).toEqual(['We made it']);

  await app.press('Back');
  await app.press('Open Sunsets');
  expect(getRowCaptions()).toEqual(['At the top']);
});
