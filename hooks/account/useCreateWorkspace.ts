import type { CountryCode } from 'libphonenumber-js';
import type { z } from 'zod';

import { createWorkspaceContract } from '@/domain/callables/accounts';
import { getCurrentLocale } from '@/lib/i18n';
import { setPendingRoutes } from '@/stores/pendingRouteStore';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

const workspaceFormSchema = createWorkspaceContract.requestSchema.omit({ defaultCountry: true });

export function useCreateWorkspace(
  defaultCountry: CountryCode,
): FormMutation<z.infer<typeof workspaceFormSchema>> {
  const { functions } = useServices();
  return useFormMutation({
    schema: workspaceFormSchema,
    defaultValues: { name: '', displayName: '', defaultLocale: getCurrentLocale() },
    submitValues(values) {
      // Set first: the session's listener may see the workspace before the response arrives.
      setPendingRoutes([{ name: 'ChannelSetup' }]);
      return functions.call(createWorkspaceContract, { ...values, defaultCountry });
    },
  });
}
