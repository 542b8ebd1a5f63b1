import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 500;

/** Whether the window is as short as a phone's in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}
