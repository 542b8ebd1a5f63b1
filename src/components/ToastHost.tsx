import { AnimatePresence } from '@legendapp/motion';
import { useValue } from '@legendapp/state/react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import { ToastOffsetContext } from '@/hooks/useToastOffset';
import { FADE, FLOATING_SHADOW, SPRING } from '@/theme/effects';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { MotionView } from './MotionView';

export function ToastHost({ children }: { children: ReactNode }) {
  const { lock, services, toasts } = useStores();
  const toast = useValue(() => (lock.isLocked() ? null : toasts.getToast()));
  const [offset, setOffset] = useState(0);
  const { bottom, left, right } = useSafeAreaInsets();
  // With large text, the action wraps onto its own line.
  const hasLargeText = useHasLargeText();
  const hiddenState = { opacity: 0, y: useReducedMotion() ? 0 : 24 };

  useEffect(() => {
    if (toast) {
      services.accessibility.announce(toast.message);
    }
  }, [services, toast]);

  return (
    <ToastOffsetContext value={setOffset}>
      {children}
      <KeyboardStickyView
        aria-hidden={!toast}
        offset={{ opened: bottom + offset }}
        pointerEvents={toast ? 'box-none' : 'none'}
        style={{
          position: 'absolute',
          left: left + 16,
          right: right + 16,
          bottom: bottom + offset + 8,
        }}
      >
        <AnimatePresence>
          {toast && (
            <MotionView
              animate={{ opacity: 1, y: 0 }}
              className="w-full max-w-content self-center rounded-card border border-white/10 bg-neutral-800"
              exit={hiddenState}
              initial={hiddenState}
              key="toast"
              pointerEvents={toast.action ? 'auto' : 'none'}
              style={FLOATING_SHADOW}
              transition={{ y: SPRING, opacity: FADE }}
            >
              <ThemeProvider
                className="min-h-13 flex-row flex-wrap items-center justify-end gap-x-3 px-4"
                scheme="dark"
              >
                {toast.isError && <Icon icon={CircleAlert} tone="danger" />}
                <View className="flex-1 py-3" style={{ minWidth: hasLargeText ? '80%' : 0 }}>
                  <AppText size="callout">{toast.message}</AppText>
                </View>
                {toast.action && (
                  <Button
                    key={toast.message}
                    onPress={toasts.runToastAction}
                    size="inline"
                    title={toast.action.label}
                    variant="link"
                  />
                )}
              </ThemeProvider>
            </MotionView>
          )}
        </AnimatePresence>
      </KeyboardStickyView>
    </ToastOffsetContext>
  );
}
