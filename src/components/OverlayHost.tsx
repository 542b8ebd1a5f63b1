import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { OverlayContext, OverlayOpenContext } from '@/hooks/useOverlay';
import { FADE } from '@/theme/effects';
import { type ColorScheme, ThemeProvider } from '@/theme/ThemeProvider';
import { MotionView } from './MotionView';

interface Overlay {
  element: ReactElement;
  scheme?: ColorScheme;
  key: number;
  isOpen: boolean;
}

/** Sheets and dialogs render here, in the view tree: native modals would draw above the lock. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const isOpen = overlay?.isOpen ?? false;

  const controller = useMemo(
    () => ({
      present(element: ReactElement, scheme?: ColorScheme): void {
        Keyboard.dismiss();
        setOverlay((previous) => ({
          element,
          scheme,
          key: (previous?.key ?? 0) + 1,
          isOpen: true,
        }));
      },
      dismiss(): void {
        setOverlay((previous) => (previous?.isOpen ? { ...previous, isOpen: false } : previous));
      },
    }),
    [],
  );

  useBackButton(isOpen, controller.dismiss);

  useEffect(() => {
    if (overlay && !overlay.isOpen) {
      Keyboard.dismiss();
      const timer = setTimeout(() => setOverlay(null), FADE.duration);
      return () => clearTimeout(timer);
    }
  }, [overlay]);

  return (
    <OverlayContext value={controller}>
      <View aria-hidden={isOpen} className="flex-1" collapsable={false}>
        {children}
      </View>
      {overlay && (
        <View
          aria-hidden={!isOpen}
          className="absolute inset-0"
          collapsable={false}
          onAccessibilityEscape={controller.dismiss}
          // While closing, it absorbs the second tap of a double tap.
          pointerEvents={isOpen ? 'auto' : 'box-only'}
        >
          <MotionView
            animate={{ opacity: isOpen ? 1 : 0 }}
            className="absolute inset-0 bg-black/60"
            initial={{ opacity: 0 }}
            transition={FADE}
          >
            <Pressable
              aria-label="Dismiss"
              className="flex-1"
              onPress={controller.dismiss}
              role="button"
            />
          </MotionView>
          <OverlayOpenContext value={isOpen}>
            <ThemeProvider key={overlay.key} scheme={overlay.scheme}>
              {overlay.element}
            </ThemeProvider>
          </OverlayOpenContext>
        </View>
      )}
    </OverlayContext>
  );
}
