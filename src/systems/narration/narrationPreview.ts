import { observable } from '@legendapp/state';
import type { Stores } from '@/systems/stores';
import type { Narration } from '@/types/entities';
import { getNarrationFile } from '@/utils/narrationFiles';

/** How long past the narration's length to wait for an end event, which can fail to arrive. */
const END_TIMEOUT_MS = 2000;

/** Plays a narration in the slide editor. */
export function createNarrationPreview({ services, toasts }: Stores) {
  const { audioPlayer, fileSystem } = services;
  const isPlaying$ = observable(false);
  let releasePlayback: (() => void) | null = null;

  /** Does nothing unless this preview is playing, because the show player shares `audioPlayer`. */
  function stopPreview(): void {
    if (releasePlayback) {
      releasePlayback();
      releasePlayback = null;
      isPlaying$.set(false);
      audioPlayer.stop().catch(() => undefined);
    }
  }

  async function startPreview({ fileName, durationMs }: Narration): Promise<void> {
    stopPreview();
    const unsubscribe = audioPlayer.subscribeToInterruptions(stopPreview);
    const endTimer = setTimeout(stopPreview, durationMs + END_TIMEOUT_MS);
    function release(): void {
      unsubscribe();
      clearTimeout(endTimer);
    }
    releasePlayback = release;
    isPlaying$.set(true);

    try {
      await audioPlayer.play(fileSystem.getPath(getNarrationFile(fileName)), stopPreview);
    } catch {
      if (releasePlayback === release) {
        stopPreview();
        toasts.showError("Couldn't play that narration");
      }
    }
  }

  return { isPlaying$, startPreview, stopPreview };
}
