import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayOpenContext } from '@/hooks/useOverlay';
import { FADE, SPRING } from '@/theme/effects';
import { MotionView } from './MotionView';

interface Props {
  justifyContent: 'center' | 'flex-end';
  /** How far below its position the panel starts and ends. */
  travelDistance: number;
  className: string;
  children: ReactNode;
}

/** The animated surface that sheets and dialogs share. It stays above the keyboard. */
export function OverlayPanel({ justifyContent, travelDistance, className, children }: Props) {
  const isOpen = useContext(OverlayOpenContext);
  const { top, left, right } = useSafeAreaInsets();
  const closedState = { opacity: 0, y: useReducedMotion() ? 0 : travelDistance };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent,
        paddingTop: top + 12,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <MotionView
        animate={isOpen ? { opacity: 1, y: 0 } : closedState}
        className={`shrink overflow-hidden bg-surface ${className}`}
        initial={closedState}
        role="dialog"
        transition={{ y: SPRING, opacity: FADE }}
      >
        {children}
      </MotionView>
    </KeyboardAvoidingView>
  );
}
