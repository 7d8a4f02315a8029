import type { z } from 'zod';

import { acceptInviteContract } from '@/domain/callables/accounts';
import { getCurrentLocale } from '@/lib/i18n';
import { setPendingRoutes } from '@/stores/pendingRouteStore';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

export function useAcceptInvite(
  linkedCode: string,
): FormMutation<z.infer<typeof acceptInviteContract.requestSchema>> {
  const { functions } = useServices();
  return useFormMutation({
    schema: acceptInviteContract.requestSchema,
    defaultValues: { code: linkedCode, displayName: '', locale: getCurrentLocale() },
    submitValues(values) {
      // The workspace opens on its inbox, not on the invite link or on a route that is still pending.
      setPendingRoutes([]);
      return functions.call(acceptInviteContract, values);
    },
  });
}
