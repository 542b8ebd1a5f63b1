import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useStores';

export function useScreenReader(): boolean {
  const { accessibility } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    accessibility.isScreenReaderEnabled().then(setIsEnabled, () => setIsEnabled(false));
    return accessibility.subscribeToScreenReader(setIsEnabled);
  }, [accessibility]);

  return isEnabled;
}
