import { observable, when } from '@legendapp/state';
import type { Stores } from '@/systems/stores';
import { createNarrationFile } from '@/utils/narrationFiles';

export const MAX_RECORDING_MS = 5 * 60 * 1000;
const MIN_RECORDING_MS = 300;
const LEVEL_COUNT = 44;

type RecordingStatus = 'idle' | 'starting' | 'recording' | 'saving';

/** Records one slide's narration at a time. Whatever stops a recording, the recording is kept. */
export function createNarrationRecorder(stores: Stores) {
  const { files, permissions, slideActions, toasts } = stores;
  const { audioRecorder, fileSystem, haptics } = stores.services;
  const status$ = observable<RecordingStatus>('idle');
  const elapsedMs$ = observable(0);
  /** The latest input levels from 0 to 1, oldest first. */
  const levels$ = observable<number[]>([]);
  const isStopRequested$ = observable(false);
  let completion: Promise<unknown> = Promise.resolve();

  /** Resolves once the recording is saved or discarded. */
  async function stopRecording(): Promise<void> {
    isStopRequested$.set(true);
    await completion;
  }

  function handleProgress(elapsedMs: number, level: number): void {
    elapsedMs$.set(elapsedMs);
    levels$.set([...levels$.peek().slice(1), level]);
  }

  function stopAtLimit(): void {
    toasts.showToast({ message: 'Recording stopped at the 5-minute limit' });
    void stopRecording();
  }

  /** Records until a stop is requested, and resolves to the file's duration in milliseconds. */
  async function captureAudio(path: string): Promise<number> {
    elapsedMs$.set(0);
    levels$.set(Array(LEVEL_COUNT).fill(0));
    // iOS mutes haptics while the microphone is on, so they come before and after.
    haptics.trigger('impact');
    await audioRecorder.start(path, { onProgress: handleProgress, onInterruption: stopRecording });
    const startTimeMs = Date.now();
    const limitTimer = setTimeout(stopAtLimit, MAX_RECORDING_MS);
    status$.set('recording');

    await when(isStopRequested$);
    clearTimeout(limitTimer);
    status$.set('saving');
    const isTooShort = Date.now() - startTimeMs < MIN_RECORDING_MS;
    try {
      return await audioRecorder.stop();
    } catch (error) {
      // Android rejects a stop that comes before the first audio frame.
      if (isTooShort) {
        return 0;
      }
      throw error;
    }
  }

  async function recordNarration(slideId: string): Promise<void> {
    const permissionStatus = await permissions.requestPermission('microphone');
    if (permissionStatus !== 'granted' || isStopRequested$.peek()) {
      return;
    }
    const file = createNarrationFile();
    await files.reserveFiles([file]);
    try {
      const durationMs = await captureAudio(fileSystem.getPath(file));
      if (durationMs < MIN_RECORDING_MS) {
        toasts.showToast({ message: 'That was too short to keep. Record a little longer.' });
      } else if (
        await slideActions.setNarration(slideId, { fileName: file.fileName, durationMs })
      ) {
        haptics.trigger('success');
      }
    } finally {
      // This spares the file if `setNarration` has claimed it.
      await files.discardFiles([file]);
    }
  }

  /** Does nothing while another recording is under way. */
  function startRecording(slideId: string): void {
    if (status$.peek() !== 'idle') {
      return;
    }
    isStopRequested$.set(false);
    status$.set('starting');
    completion = toasts
      .runOrShowError("Couldn't record that narration", () => recordNarration(slideId))
      .then(() => status$.set('idle'));
  }

  return { status$, elapsedMs$, levels$, startRecording, stopRecording };
}
