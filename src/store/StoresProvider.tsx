import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { Services } from '../services/services';
import { createStores } from './createStores';
import type { Stores } from './createStores';

interface StoresContextValue {
  services: Services;
  stores: Stores;
}

interface StoresProviderProps {
  services: Services;
  children: ReactNode;
}

const StoresContext = createContext<StoresContextValue | null>(null);

/** Runs the stores while it is mounted. `services` must keep its identity. */
export function StoresProvider({ services, children }: StoresProviderProps): ReactNode {
  const [value, setValue] = useState<StoresContextValue | null>(null);

  useEffect(() => {
    const stores = createStores(services);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the stores start listeners, so they cannot be created during a render
    setValue({ services, stores });
    return () => void stores.dispose();
  }, [services]);

  return value && <StoresContext value={value}>{children}</StoresContext>;
}

export function useServices(): Services {
  return useStoresContext().services;
}

export function useStores(): Stores {
  return useStoresContext().stores;
}

function useStoresContext(): StoresContextValue {
  const value = useContext(StoresContext);
  if (!value) throw new Error('A store hook was called outside StoresProvider.');
  return value;
}
