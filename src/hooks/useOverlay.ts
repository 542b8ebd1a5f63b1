import { createContext, type ReactElement, useContext, useMemo } from 'react';
import { type ColorScheme, FixedSchemeContext } from '@/theme/ThemeProvider';

interface OverlayController {
  present(element: ReactElement, scheme?: ColorScheme): void;
  dismiss(): void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

/** False while the presented sheet or dialog animates out. */
export const OverlayOpenContext = createContext(false);

/** Presents one `Sheet` or `Dialog` at a time, in the caller's theme. Navigating dismisses it. */
export function useOverlay() {
  const controller = useContext(OverlayContext);
  const scheme = useContext(FixedSchemeContext);
  if (!controller) {
    throw new Error('useOverlay: no OverlayHost is mounted');
  }
  return useMemo(
    () => ({
      present: (element: ReactElement): void => controller.present(element, scheme),
      dismiss: controller.dismiss,
    }),
    [controller, scheme],
  );
}
