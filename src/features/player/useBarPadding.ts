import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SIDE_MARGIN = 16;
const EDGE_MARGIN = 8;

/** The padding that keeps each of the player's bars inside the safe area. */
export function useBarPadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    sides: { paddingLeft: left + SIDE_MARGIN, paddingRight: right + SIDE_MARGIN },
    top: { paddingTop: top + EDGE_MARGIN },
    bottom: { paddingBottom: bottom + EDGE_MARGIN },
  };
}
