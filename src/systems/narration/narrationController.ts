import type { Stores } from '@/systems/stores';
import type { Narration } from '@/types/entities';
import { createNarrationPreview } from './narrationPreview';
import { createNarrationRecorder } from './narrationRecorder';

export type NarrationController = ReturnType<typeof createNarrationController>;

/** The slide editor's audio: a recording or a preview, never both. It holds nothing while idle. */
export function createNarrationController(stores: Stores) {
  const recorder = createNarrationRecorder(stores);
  const preview = createNarrationPreview(stores);

  async function startRecording(slideId: string): Promise<void> {
    if (await stores.subscription.requireEntitlement()) {
      preview.stopPreview();
      recorder.startRecording(slideId);
    }
  }

  function startPreview(narration: Narration): void {
    if (recorder.status$.peek() === 'idle') {
      void preview.startPreview(narration);
    }
  }

  /** Resolves once a recording that was under way is saved. */
  function stopAudio(): Promise<void> {
    preview.stopPreview();
    return recorder.stopRecording();
  }

  async function deleteNarration(slideId: string): Promise<void> {
    await stopAudio();
    await stores.slideActions.setNarration(slideId, null);
  }

  return {
    recordingStatus$: recorder.status$,
    elapsedMs$: recorder.elapsedMs$,
    levels$: recorder.levels$,
    isPlaying$: preview.isPlaying$,
    startRecording,
    startPreview,
    stopAudio,
    deleteNarration,
  };
}
