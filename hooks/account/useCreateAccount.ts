import { MIN_PASSWORD_LENGTH } from '@/domain/callables/accounts';

import { credentialsSchema, type Credentials } from '../signIn/useSignIn';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

const newCredentialsSchema = credentialsSchema.extend({
  password: credentialsSchema.shape.password.min(MIN_PASSWORD_LENGTH, 'weak_password'),
});

export function useCreateAccount(typedEmail: string): FormMutation<Credentials> {
  const { auth } = useServices();
  return useFormMutation({
    schema: newCredentialsSchema,
    defaultValues: { email: typedEmail, password: '' },
    submitValues: ({ email, password }) => auth.createAccount(email, password),
  });
}
