import { getCurrentLocale } from '@/lib/i18n';

import { credentialsSchema } from './useSignIn';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

const resetSchema = credentialsSchema.pick({ email: true });

/** `result` is the address for which a link was requested. */
export function usePasswordReset(typedEmail: string): FormMutation<{ email: string }, string> {
  const { auth } = useServices();
  return useFormMutation({
    schema: resetSchema,
    defaultValues: { email: typedEmail },
    async submitValues({ email }) {
      await auth.sendPasswordReset(email, getCurrentLocale());
      return email;
    },
  });
}
