import type { z } from 'zod';

import { inviteAgentContract, type IssuedInvite } from '@/domain/callables/team';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

type InviteValues = z.infer<typeof inviteAgentContract.requestSchema>;

export function useInviteForm(): FormMutation<InviteValues, IssuedInvite> {
  const { functions } = useServices();
  const invitation = useFormMutation({
    schema: inviteAgentContract.requestSchema,
    defaultValues: { email: '', role: 'agent' },
    submitValues: (values) => functions.call(inviteAgentContract, values),
  });
  useUnsavedChangesGuard(invitation.form.formState.isDirty && invitation.result === undefined);
  return invitation;
}
