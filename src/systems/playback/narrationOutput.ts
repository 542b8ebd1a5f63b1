import type { Services } from '@/types/services';
import { getNarrationFile } from '@/utils/narrationFiles';
import { getCurrentSlide, isNarrationPlaying, type PlayerState } from './playerState';

interface Listener {
  /** The narration played to its end, or cannot be played. */
  onEnd(): void;
  /** Another app, such as a call, still holds the audio output. */
  onResumeError(): void;
}

/** Makes the audio player follow the player's state. */
export function createNarrationOutput(services: Services, listener: Listener) {
  const { audioPlayer, fileSystem } = services;
  let loadedFile: { startCount: number; isPlaying: boolean } | null = null;

  // A failed pause or stop leaves nothing to do: the next `play` replaces the file.
  function ignoreError(): void {}

  function playFile(fileName: string, startCount: number): void {
    const file = { startCount, isPlaying: true };
    loadedFile = file;
    function handleEnd(): void {
      if (loadedFile === file) {
        listener.onEnd();
      }
    }
    audioPlayer.play(fileSystem.getPath(getNarrationFile(fileName)), handleEnd).catch(handleEnd);
  }

  function applyState(state: PlayerState): void {
    const isNeeded = state.narrationElapsedMs !== null && state.status !== 'idle';
    if (loadedFile && (!isNeeded || loadedFile.startCount !== state.startCount)) {
      loadedFile = null;
      audioPlayer.stop().catch(ignoreError);
    }

    const shouldPlay = isNarrationPlaying(state);
    const narration = getCurrentSlide(state)?.narration;
    if (!loadedFile && shouldPlay && narration) {
      playFile(narration.fileName, state.startCount);
    } else if (loadedFile && loadedFile.isPlaying !== shouldPlay) {
      loadedFile.isPlaying = shouldPlay;
      if (shouldPlay) {
        audioPlayer.resume().catch(listener.onResumeError);
      } else {
        audioPlayer.pause().catch(ignoreError);
      }
    }
  }

  return { applyState };
}
