import { use } from 'react';

import { ServicesContext } from '@/providers/ServicesProvider';
import type { Services } from '@/services/Services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
