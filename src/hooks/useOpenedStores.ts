import { useEffect, useState } from 'react';
import { openStores, type Stores } from '@/systems/stores';
import type { Services } from '@/types/services';

type LaunchResult = { stores: Stores } | { error: unknown };

/** Opens the stores for as long as the caller is mounted. Null while they are opening. */
export function useOpenedStores(services: Services): LaunchResult | null {
  const [result, setResult] = useState<LaunchResult | null>(null);

  useEffect(() => {
    let openedStores: Stores | undefined;
    let isMounted = true;
    openStores(services).then(
      (stores) => {
        openedStores = stores;
        if (isMounted) {
          setResult({ stores });
        } else {
          stores.dispose();
        }
      },
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isMounted = false;
      openedStores?.dispose();
    };
  }, [services]);

  return result;
}
