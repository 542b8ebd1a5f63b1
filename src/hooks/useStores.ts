import { createContext, useContext } from 'react';
import type { Stores } from '@/systems/stores';
import type { Services } from '@/types/services';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores: no StoresContext provider is mounted');
  }
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
