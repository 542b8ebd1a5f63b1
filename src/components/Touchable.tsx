import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const DOUBLE_TAP_MS = 500;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children'> {
  /** Names the action for screen readers. */
  label: string;
  onPress: () => void;
  /** For controls that are meant to be tapped in quick succession, such as a stepper's. */
  isRepeatable?: boolean;
  /** False if the control contains the reason why it is disabled, which must stay legible. */
  isDimmedWhenDisabled?: boolean;
  children?: ReactNode;
}

/** The base of every control: it has a label and press feedback, and a double tap acts once. */
export function Touchable({
  label,
  onPress,
  isRepeatable = false,
  isDimmedWhenDisabled = true,
  className = '',
  disabled,
  ...props
}: TouchableProps) {
  const lastPressMs = useRef(Number.NEGATIVE_INFINITY);

  function handlePress(): void {
    const nowMs = Date.now();
    if (isRepeatable || Math.abs(nowMs - lastPressMs.current) >= DOUBLE_TAP_MS) {
      lastPressMs.current = nowMs;
      onPress();
    }
  }

  return (
    <Pressable
      aria-label={label}
      className={`active:opacity-60 ${disabled && isDimmedWhenDisabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled}
      onPress={handlePress}
      role="button"
      {...props}
    />
  );
}
