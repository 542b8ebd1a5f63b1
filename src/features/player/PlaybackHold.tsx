import { type ReactNode, useEffect } from 'react';
import type { PlaybackController } from '@/systems/playback/playbackController';

interface Props {
  playback: PlaybackController;
  children?: ReactNode;
}

/** Keeps the current slide on screen for as long as it is mounted. */
export function PlaybackHold({ playback, children }: Props) {
  useEffect(() => {
    playback.dispatch({ type: 'hold' });
    return () => playback.dispatch({ type: 'release' });
  }, [playback]);

  return children;
}
