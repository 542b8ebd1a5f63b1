import { createEmitter } from './emitter';
import type { FaultInjector } from './faultInjector';
import type { FakeFileSystem } from './fileSystem.fake';

interface Playback {
  durationMs: number;
  onEnd(): void;
  /** The position at `resumeTimeMs`, or the current one while paused. */
  positionMs: number;
  /** Null while paused. */
  resumeTimeMs: number | null;
}

export function createFakeAudioPlayer(faults: FaultInjector, fileSystem: FakeFileSystem) {
  const interruptions = createEmitter();
  let playback: Playback | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function getPositionMs(): number {
    return playback ? playback.positionMs + Date.now() - (playback.resumeTimeMs ?? Date.now()) : 0;
  }

  function stopPlayback() {
    clearTimeout(endTimer);
    playback = null;
  }

  function pausePlayback() {
    clearTimeout(endTimer);
    playback &&= { ...playback, positionMs: getPositionMs(), resumeTimeMs: null };
  }

  function resumePlayback() {
    if (playback?.resumeTimeMs !== null) {
      return;
    }
    const { durationMs, positionMs, onEnd } = playback;
    playback.resumeTimeMs = Date.now();
    endTimer = setTimeout(() => {
      stopPlayback();
      if (player.reportsEnd) {
        onEnd();
      }
    }, durationMs - positionMs);
  }

  const player = {
    volume: 1,
    /** False reproduces a playback whose end the platform never reports. */
    reportsEnd: true,
    playedFileNames: [] as string[],
    async play(path: string, onEnd: () => void): Promise<void> {
      stopPlayback();
      const file = fileSystem.getFile(path);
      if (file?.type !== 'audio') {
        throw new Error(`play: no playable file at path ${path}`);
      }
      player.playedFileNames.push(path.slice(path.lastIndexOf('/') + 1));
      playback = { durationMs: file.durationMs, onEnd, positionMs: 0, resumeTimeMs: null };
      resumePlayback();
    },
    pause: async () => pausePlayback(),
    resume: async () => resumePlayback(),
    stop: async () => stopPlayback(),
    async setVolume(volume: number) {
      player.volume = volume;
    },
    subscribeToInterruptions: interruptions.subscribe,
    getListenerCount: interruptions.getListenerCount,
    getPositionMs,
    getStatus() {
      if (!playback) {
        return 'stopped';
      }
      return playback.resumeTimeMs === null ? 'paused' : 'playing';
    },
    /** A call or lost headphones: the system pauses the audio and reports it. */
    interrupt() {
      pausePlayback();
      interruptions.emit();
    },
  };
  faults.subscribeToKill(() => {
    stopPlayback();
    interruptions.clear();
    player.volume = 1;
  });
  return player;
}
