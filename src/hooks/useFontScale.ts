import { useWindowDimensions } from 'react-native';
import { useServices } from './useStores';

export const MAX_FONT_SCALE = 2;

/** The multiplier that text is rendered with, for layouts that need fixed heights. */
export function useFontScale(): number {
  // A change of the text size arrives as a change of the window dimensions.
  useWindowDimensions();
  return Math.min(useServices().accessibility.getFontScale(), MAX_FONT_SCALE);
}
