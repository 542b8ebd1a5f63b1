import { useEffect, useState } from 'react';
import type { AppStateEvent, AppStateMonitor } from '@/types/device';

/** Removes the app-switcher cover only after a render, by which time any lock screen is mounted. */
export function usePrivacyCover(monitor: AppStateMonitor): void {
  // A new object for each event, because `active` can follow `active`.
  const [lastEvent, setLastEvent] = useState<{ type: AppStateEvent }>({ type: 'active' });

  useEffect(() => monitor.subscribe((type) => setLastEvent({ type })), [monitor]);

  useEffect(() => {
    if (lastEvent.type === 'active') {
      monitor.revealContent();
    }
  }, [lastEvent, monitor]);
}
