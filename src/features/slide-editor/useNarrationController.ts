import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useStores } from '@/hooks/useStores';
import {
  createNarrationController,
  type NarrationController,
} from '@/systems/narration/narrationController';

/** The editor's controller. Its audio stops when the slide, the screen or the app is left. */
export function useNarrationController(slideId: string): NarrationController {
  const stores = useStores();
  const [controller] = useState(() => createNarrationController(stores));
  useKeepAwake(useValue(() => controller.recordingStatus$.get() === 'recording'));

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = stores.appState.onBackground(controller.stopAudio);
      return () => {
        unsubscribe();
        void controller.stopAudio();
      };
    }, [controller, slideId, stores]),
  );

  return controller;
}
