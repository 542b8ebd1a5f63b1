import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const ToastOffsetContext = createContext<(offset: number) => void>(() => undefined);

/** While the calling screen is focused, toasts clear `offset` points above the bottom inset. */
export function useToastOffset(offset: number): void {
  const setOffset = useContext(ToastOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(0);
    }, [offset, setOffset]),
  );
}
