import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useStores';

/** While `isEnabled`, Android's back button runs `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => {
        handlePress();
        return true;
      });
    }
  }, [backButton, isEnabled]);
}
