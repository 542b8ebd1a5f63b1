import { screen } from '@testing-library/react-native';
import { getStoredSlides } from '../show-editor/showEditorDriver';
import { expectConsistentStorage } from '../storage/libraryState';
import { chooseFromMenu, openSlideEditor } from './slideEditorDriver';

const NARRATED = { slides: [{ narrationMs: 8000 }, {}] };
const TOO_SHORT_HINT = 'That was too short to keep. Record a little longer.';

const getNarrationLengths = (app) => getStoredSlides(app).map(({ narrationMs }) => narrationMs);

const STOPPING_EVENTS = [
  ['a phone call', (app) => app.receivePhoneCall()],
  ['leaving the app', (app) => app.leaveApp()],
  ['changing slide', (app) => app.press('Next slide')],
  ['Done', (app) => app.press('Done')],
];

async function recordFor(durationMs, options = { slides: 2 }) {
  const app = await openSlideEditor(options);
  await app.press(/^(Re-record|Record)$/);
  await app.advanceTime(durationMs, 1000);
  return app;
}

describe('recording', () => {
  test('a recording displays its timer', async () => {
    await recordFor(2000);

    expect(screen.getByText('0:02 / 5:00')).toBeVisible();
  });

  test.each([
    ['Stop', (app) => app.press('Stop')],
    ['Play from here', (app) => chooseFromMenu(app, 'Play from here')],
    ...STOPPING_EVENTS,
  ])('%s stops the recording and keeps it', async (_, action) => {
    const app = await recordFor(2000);

    await action(app);

    expect(app.audioRecorder.isRecording()).toBe(false);
    expect(getNarrationLengths(app)).toEqual([2000, null]);
    expectConsistentStorage(app);
  });

  test('the screen stays awake only while recording', async () => {
    const app = await recordFor(1000);
    expect(app.keepAwake.isActive).toBe(true);

    await app.press('Stop');

    expect(app.keepAwake.isActive).toBe(false);
  });

  test('starting and saving each give a haptic', async () => {
    const app = await recordFor(1000);

    await app.press('Stop');

    expect(app.haptics.triggeredTypes).toEqual(['impact', 'success']);
  });

  test('the second tap of a double tap on Stop does not start another recording', async () => {
    const app = await recordFor(1000);

    await app.press('Stop');
    await app.fire(screen.getByRole('button', { name: 'Re-record' }), 'press');

    expect(app.audioRecorder.isRecording()).toBe(false);
  });

  test('Re-record replaces the earlier narration and its file', async () => {
    const app = await recordFor(2000, NARRATED);

    await app.press('Stop');

    expect(getNarrationLengths(app)[0]).toBe(2000);
    expectConsistentStorage(app);
  });

  test('a trial that ends during a recording lets it finish', async () => {
    const settings = { trialStartedAt: new Date(2026, 11, 10, 12, 0, 1).toISOString() };
    const app = await recordFor(2000, { slides: 1, settings });

    await app.press('Stop');
    await app.press('Re-record');

    expect(getNarrationLengths(app)).toEqual([2000]);
    expect(screen.getByText('Keep your shows playing')).toBeVisible();
  });

  test('Record works again after the permission is granted in Settings', async () => {
    const app = await openSlideEditor({ permissions: { microphone: 'denied' } });

    await app.leaveApp();
    app.permissions.statuses.microphone = 'granted';
    await app.returnToApp();

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});

describe('failed recording', () => {
  test('a recording under 0.3 s is discarded with a hint', async () => {
    const app = await recordFor(200, NARRATED);

    await app.receivePhoneCall();

    expect(screen.getByText(TOO_SHORT_HINT)).toBeOnTheScreen();
    expect(getNarrationLengths(app)[0]).toBe(8000);
    expectConsistentStorage(app);
  });

  test('a stop that rejects right after the start counts as too short', async () => {
    const app = await recordFor(100);
    app.faults.failNextWrite();

    await app.receivePhoneCall();

    expect(screen.getByText(TOO_SHORT_HINT)).toBeOnTheScreen();
  });

  test.each([
    ['file', "Couldn't record that narration"],
    ['database', "Couldn't save that narration"],
  ])('a %s failure keeps the earlier narration', async (target, message) => {
    const app = await recordFor(2000, NARRATED);
    app.faults.failNext((step) => step.target === target && step.isWrite);

    await app.press('Stop');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getNarrationLengths(app)[0]).toBe(8000);
    expectConsistentStorage(app);
  });

  test('a full disk gives a message and leaves no file', async () => {
    const app = await openSlideEditor();
    app.fileSystem.isDiskFull = true;

    await app.press('Record');

    expect(screen.getByText("Couldn't record that narration")).toBeOnTheScreen();
    expectConsistentStorage(app);
  });

  test('the file of a killed recording is deleted at the next launch', async () => {
    const app = await recordFor(2000, NARRATED);

    await app.relaunch();

    expect(app.fileSystem.getFileNames('narration')).toEqual(['show-1-slide-1.m4a']);
  });
});

describe('preview', () => {
  async function startPreview() {
    const app = await openSlideEditor(NARRATED);
    await app.press('Play narration');
    expect(app.audioPlayer.getStatus()).toBe('playing');
    return app;
  }

  test.each([
    ['Stop', (app) => app.press('Stop narration')],
    ['Re-record', (app) => app.press('Re-record')],
    ...STOPPING_EVENTS,
  ])('%s stops the preview and releases the audio session', async (_, action) => {
    const app = await startPreview();

    await action(app);

    expect(app.audioPlayer.getStatus()).toBe('stopped');
    expect(app.audioPlayer.getListenerCount()).toBe(0);
  });

  test("Play from here hands the audio over to the show's player", async () => {
    const app = await startPreview();

    await chooseFromMenu(app, 'Play from here');

    expect(app.audioPlayer.playedFileNames).toHaveLength(2);
    expect(app.audioPlayer.getStatus()).toBe('playing');
  });

  test('a preview that never reports its end still ends', async () => {
    const app = await startPreview();
    app.audioPlayer.reportsEnd = false;

    await app.advanceTime(10_000, 1000);

    expect(screen.getByRole('button', { name: 'Play narration' })).toBeVisible();
  });

  test('a missing file gives a message', async () => {
    const app = await openSlideEditor(NARRATED);
    app.fileSystem.removeFile({ directory: 'narration', fileName: 'show-1-slide-1.m4a' });

    await app.press('Play narration');

    expect(screen.getByText("Couldn't play that narration")).toBeOnTheScreen();
  });
});

test('Delete removes the narration and its file only after confirmation', async () => {
  const app = await openSlideEditor(NARRATED);
  await app.press('Delete narration');
  expect(getNarrationLengths(app)[0]).toBe(8000);

  await app.press('Delete');

  expect(getNarrationLengths(app)[0]).toBeNull();
  expect(app.fileSystem.getFileNames('narration')).toEqual([]);
});
