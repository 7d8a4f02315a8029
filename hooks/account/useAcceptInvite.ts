import type { z } from 'zod';

import { acceptInviteContract } from '@/domain/callables/accounts';
import { getCurrentLocale } from '@/lib/i18n';
import { setPendingRoute } from '@/stores/pendingRouteStore';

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
      // A failed attempt to create a workspace leaves Channel Setup pending.
      setPendingRoute(null);
      return functions.call(acceptInviteContract, values);
    },
  });
}
