import { z } from 'zod';

import { emailField } from '@/domain/fields';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

export const credentialsSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'required'),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export function useSignIn(): FormMutation<Credentials> {
  const { auth } = useServices();
  return useFormMutation({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    submitValues: ({ email, password }) => auth.signIn(email, password),
  });
}
