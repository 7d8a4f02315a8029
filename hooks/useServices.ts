import { ServicesContext } from '@/providers/ServicesProvider';
import type { Services } from '@/services/Services';

import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
