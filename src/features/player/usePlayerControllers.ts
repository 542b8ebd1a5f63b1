import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import { createPlaybackController } from '@/systems/playback/playbackController';
import { isPlayingStatus } from '@/systems/playback/playerState';
import { tagSlide } from '@/systems/playback/tagSlide';
import { createVoiceController } from '@/systems/voice/voiceController';

/** Runs playback and voice control for as long as the calling screen is mounted. */
export function usePlayerControllers(startSlideId: string | undefined) {
  const stores = useStores();
  const navigation = useNavigation();
  const { groupByTag } = useShowNavigation();
  const [playback] = useState(() => createPlaybackController(stores, startSlideId));
  const [voice] = useState(() =>
    createVoiceController(stores, playback, {
      groupByTag,
      tagSlide: (slideId, tagName) => tagSlide(stores, slideId, tagName),
    }),
  );

  useEffect(() => playback.open(), [playback]);
  useEffect(() => voice.open(), [voice]);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        playback.pause();
        voice.stopListening();
      }),
    [navigation, playback, voice],
  );
  useKeepAwake(useValue(() => isPlayingStatus(playback.getState().status) || voice.isListening()));

  return { playback, voice };
}
