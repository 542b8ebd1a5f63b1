import { screen } from '@testing-library/react-native';
import { openSlideEditor } from '../slide-editor/slideEditorDriver';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

const endTrial = () => jest.setSystemTime(new Date(2027, 5, 1));

async function pressRecordAfterTrial(options = {}) {
  const app = await openSlideEditor(options);
  endTrial();
  await app.press('Record');
  await app.leaveApp();
  await app.perform(() => app.billing.emitChange('active'));
  return app;
}

test('a purchase continues with playing', async () => {
  const shows = [{ title: 'Trip', slides: [{ caption: 'Low tide' }] }];
  const app = await renderApp({ scenario: 'expired', shows });
  await app.press('Close');
  await app.press('Play Trip');

  await app.press('Subscribe');

  expect(screen.getByText('Low tide')).toBeOnTheScreen();
});

test('a purchase that completes in the background starts no recording', async () => {
  const app = await pressRecordAfterTrial();

  expect(app.audioRecorder.isRecording()).toBe(false);
});

test('a purchase starts no recording behind the lock screen', async () => {
  const app = await pressRecordAfterTrial({ isLocked: true });

  await app.returnToApp();

  expect(screen.getByText('This show is locked')).toBeVisible();
  expect(app.audioRecorder.isRecording()).toBe(false);
});

test('a caption typed after the trial ends is saved after a purchase', async () => {
  const app = await openSlideEditor();
  endTrial();
  await app.changeText('Caption', 'Low tide');

  await app.press('Start trial');
  await app.press('Done');

  expect(readLibrary(app)[0].slides[0].caption).toBe('Low tide');
});

test('closing a relocked show after a purchase starts no recording', async () => {
  const app = await pressRecordAfterTrial({ isLocked: true });
  await app.returnToApp();

  await app.press('Close');

  expect(app.audioRecorder.isRecording()).toBe(false);
});
