import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getWhatsappWebhookContract,
  type WhatsappWebhook,
} from '@/domain/callables/whatsappChannel';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** The verify token is for admins only, so it is fetched on demand and never cached on the device. */
export function useWhatsappWebhook(): UseQueryResult<WhatsappWebhook> {
  const { functions } = useServices();
  return useQuery({
    queryKey: ['whatsappWebhook'],
    queryFn: () => functions.call(getWhatsappWebhookContract, {}),
    enabled: useIsOnline(),
    gcTime: 0,
  });
}
