import type { RecordingListener } from '@/types/audio';
import type { FaultInjector } from './faultInjector';
import type { FakeFileSystem } from './fileSystem.fake';
import type { FakePermissions } from './permissions.fake';

const PROGRESS_INTERVAL_MS = 100;

interface Recording {
  path: string;
  listener: RecordingListener;
  startTimeMs: number;
  interruptionTimeMs?: number;
  timer: ReturnType<typeof setInterval>;
}

/** A deterministic level from 0.1 to 0.9 that resembles syllables within phrases. */
function getInputLevel(elapsedMs: number): number {
  return 0.1 + 0.8 * Math.abs(Math.sin(elapsedMs / 130) * Math.sin(elapsedMs / 710));
}

export function createFakeAudioRecorder(
  faults: FaultInjector,
  fileSystem: FakeFileSystem,
  permissions: FakePermissions,
) {
  let recording: Recording | null = null;

  function releaseMicrophone() {
    clearInterval(recording?.timer);
    recording = null;
  }
  faults.subscribeToKill(releaseMicrophone);

  return {
    async start(path: string, listener: RecordingListener): Promise<void> {
      if (recording) {
        throw new Error(`start: already recording into ${recording.path}`);
      }
      if (permissions.getStatus('microphone') !== 'granted') {
        throw new Error(`start: microphone permission is ${permissions.getStatus('microphone')}`);
      }
      const startTimeMs = Date.now();
      const timer = setInterval(() => {
        const elapsedMs = Date.now() - startTimeMs;
        listener.onProgress(elapsedMs, getInputLevel(elapsedMs));
      }, PROGRESS_INTERVAL_MS);
      recording = { path, listener, startTimeMs, timer };
      try {
        // The file stays unplayable until `stop` finalizes it.
        await fileSystem.writeFile(path, { type: 'partial' });
      } catch (error) {
        releaseMicrophone();
        throw error;
      }
    },
    async stop(): Promise<number> {
      if (!recording) {
        throw new Error('stop: no recording is in progress');
      }
      const { path, startTimeMs, interruptionTimeMs = Date.now() } = recording;
      const durationMs = interruptionTimeMs - startTimeMs;
      releaseMicrophone();
      await fileSystem.writeFile(path, { type: 'audio', durationMs });
      return durationMs;
    },
    isRecording: () => recording !== null,
    /** Stops capturing, as a call does. The file still needs `stop`. */
    interrupt() {
      if (recording) {
        clearInterval(recording.timer);
        recording.interruptionTimeMs ??= Date.now();
        recording.listener.onInterruption();
      }
    },
  };
}
