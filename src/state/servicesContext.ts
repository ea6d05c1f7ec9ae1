import { createContext, use } from 'react';

import type { Services } from '../services/services';
import type { Storage } from '../storage/storage';

export const ServicesContext = createContext<Services | null>(null);

export const StorageContext = createContext<Storage | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (!storage) throw new Error('useStorage was called outside StorageContext');
  return storage;
}
