import {type ReactNode, useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {ServicesContext} from '../src/services/ServicesContext';
import type {Services} from '../src/services/types';
import {startBackgroundTasks} from './backgroundTasks';
import {type AppStore, loadStore} from './store';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

/**
 * Provides the services and the store, and renders `children` once storage is read.
 * Unreadable storage is thrown to the enclosing error boundary, which can try again.
 */
export function StoreProvider({services, children}: StoreProviderProps) {
  const [store, setStore] = useState<AppStore>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    loadStore(services).then(setStore, setLoadError);
  }, [services]);

  useEffect(() => store?.dispatch(startBackgroundTasks()), [store]);

  if (loadError) {
    throw loadError;
  }
  return store ? (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  ) : null;
}
