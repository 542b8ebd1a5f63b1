import { useValue } from '@legendapp/state/react';
import { useEffect, useEffectEvent } from 'react';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getTransportStatus, isCurrentSlideVisible } from '@/systems/playback/playerState';
import type { VoiceController } from '@/systems/voice/voiceController';
import { formatSlideNumber } from './formatPlayerText';

/** Announces `message` each time it changes, except behind the lock screen. */
function useAnnouncement(message: string | null): void {
  const { lock, services } = useStores();
  const announce = useEffectEvent((text: string) => {
    if (!lock.isLocked()) {
      services.accessibility.announce(text);
    }
  });

  useEffect(() => {
    if (message !== null) {
      announce(message);
    }
  }, [message]);
}

/** Tells a screen reader about slide changes, the end of the show and the tag-name prompt. */
export function useAnnouncements(playback: PlaybackController, voice: VoiceController): void {
  const { openShow } = useStores();

  useAnnouncement(
    useValue(() => {
      const state = playback.getState();
      if (getTransportStatus(state) === 'ended') {
        return 'End of show';
      }
      if (state.visibleSlideId === null || !isCurrentSlideVisible(state)) {
        return null;
      }
      const caption = openShow.getSlide(state.visibleSlideId)?.caption.trim();
      return `Slide ${formatSlideNumber(state)}${caption ? `. ${caption}` : ''}`;
    }),
  );
  // Four words, so that the microphone cannot take the announcement for the name.
  useAnnouncement(useValue(voice.feedback$.promptType) && 'Say a tag name');
}
