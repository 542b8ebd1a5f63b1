import { useCallback, useEffect, useRef, useState } from 'react';

const HIDE_DELAY_MS = 3000;

/** The controls appear on a pause, and hide by themselves only while the show plays. */
export function useControlsVisibility(isPaused: boolean, isScreenReaderEnabled: boolean) {
  const [isRequested, setIsRequested] = useState(true);
  const hideTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hidesAutomatically = isRequested && !isPaused && !isScreenReaderEnabled;

  const restartHideTimer = useCallback(() => {
    clearTimeout(hideTimer.current);
    if (hidesAutomatically) {
      hideTimer.current = setTimeout(() => setIsRequested(false), HIDE_DELAY_MS);
    }
  }, [hidesAutomatically]);

  useEffect(() => {
    restartHideTimer();
    return () => clearTimeout(hideTimer.current);
  }, [restartHideTimer]);

  useEffect(() => {
    if (isPaused) {
      setIsRequested(true);
    }
  }, [isPaused]);

  return {
    isVisible: isRequested || isScreenReaderEnabled,
    toggle: (): void => setIsRequested((wasRequested) => !wasRequested),
    restartHideTimer,
  };
}
