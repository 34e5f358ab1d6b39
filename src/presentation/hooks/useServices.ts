import { createContext, use } from 'react';

import type { Services } from '@/domain/services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs AppProviders above it.');
  return services;
}
