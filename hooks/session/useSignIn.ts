import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { emailField } from '@/domain/fields';
import { playHaptic } from '@/lib/haptics';

import { useServices } from '../useServices';

const credentialsSchema = z.object({ email: emailField, password: z.string().min(1, 'required') });

type Credentials = z.infer<typeof credentialsSchema>;

interface SignIn {
  form: UseFormReturn<Credentials>;
  submit: () => void;
  isPending: boolean;
  error: Error | null;
}

export function useSignIn(): SignIn {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ email, password }: Credentials) => auth.signIn(email, password),
    onError: () => playHaptic('error'),
    meta: { hasInlineError: true },
  });

  return {
    form,
    submit: () => void form.handleSubmit((credentials) => mutate(credentials))(),
    isPending,
    error,
  };
}
