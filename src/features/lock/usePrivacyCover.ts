import { useEffect, useState } from 'react';
import type { AppStateMonitor } from '@/types/device';

/** Removes the app-switcher cover only after a render, by which time any lock screen is mounted. */
export function usePrivacyCover(monitor: AppStateMonitor): void {
  const [isRevealPending, setIsRevealPending] = useState(true);

  useEffect(() => monitor.subscribe((event) => setIsRevealPending(event === 'active')), [monitor]);

  useEffect(() => {
    if (isRevealPending) {
      monitor.revealContent();
      setIsRevealPending(false);
    }
  }, [isRevealPending, monitor]);
}
