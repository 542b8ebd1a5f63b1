import { useValue } from '@legendapp/state/react';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';

export function useSkippedSlideCount(playback: PlaybackController): number {
  const { openShow } = useStores();
  return useValue(() => openShow.getSlideIds().length - playback.getState().slides.length);
}
