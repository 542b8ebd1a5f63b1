import { createTestStores } from '../../../test/support/createTestStores';
import { createNarrationRecorder } from './narrationRecorder';

const SLIDE_ID = 'show-1-slide-1';

async function createTestRecorder() {
  const context = await createTestStores({ shows: [{ title: 'Trip', slides: 1 }] });
  await context.stores.showAccess.loadShow('show-1');
  return { ...context, recorder: createNarrationRecorder(context.stores) };
}

test('a recording stops at five minutes and is kept', async () => {
  const { recorder, stores, advanceTime } = await createTestRecorder();

  recorder.startRecording(SLIDE_ID);
  await advanceTime(301_000);

  expect(stores.openShow.getSlide(SLIDE_ID).narration.durationMs).toBe(300_000);
  expect(stores.toasts.getToast().message).toBe('Recording stopped at the 5-minute limit');
});

test('a stop during the permission request keeps the microphone off', async () => {
  const { recorder, fakes } = await createTestRecorder();

  recorder.startRecording(SLIDE_ID);
  await recorder.stopRecording();

  expect(fakes.faults.steps.filter(({ description }) => description.endsWith('.m4a'))).toEqual([]);
});

test('a second start does not disturb the recording', async () => {
  const { recorder, stores, advanceTime } = await createTestRecorder();
  recorder.startRecording(SLIDE_ID);
  await advanceTime(1000);

  recorder.startRecording(SLIDE_ID);
  await advanceTime(1000);

  expect(recorder.status$.get()).toBe('recording');
  expect(stores.toasts.getToast()).toBeNull();
});
