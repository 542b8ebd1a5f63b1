import { useFontScale } from './useFontScale';

const LARGE_TEXT_SCALE = 1.3;

/** Whether the system text size is large enough to need a different layout. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
