import { useMutation } from '@tanstack/react-query';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { createFormResolver } from '@/lib/createFormResolver';
import { playHaptic } from '@/lib/haptics';

export interface FormMutationOptions<Values extends FieldValues, Result, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Replaces the form's values whenever it changes. */
  loadedValues?: NoInfer<Values>;
  submitValues: (values: Output) => Promise<Result>;
  /** No callback is called once the form has unmounted. */
  onSuccess?: () => void;
  onError?: (error: Error) => void;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

export interface FormMutation<Values extends FieldValues, Result = unknown, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isPending: boolean;
  /** For the form's `ErrorBanner`. No toast is shown. */
  error: Error | null;
  result: Result | undefined;
}

/** A validated form and the request that it submits. */
export function useFormMutation<Values extends FieldValues, Result, Output = Values>({
  schema,
  defaultValues,
  loadedValues,
  submitValues,
  onSuccess,
  onError,
  onInvalid,
}: FormMutationOptions<Values, Result, Output>): FormMutation<Values, Result, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: createFormResolver(schema),
    defaultValues,
    values: loadedValues,
  });
  const { mutate, reset, isPending, error, data } = useMutation({
    mutationFn: (values: Output) => submitValues(values),
    onError: () => playHaptic('error'),
    meta: { hasInlineError: true },
  });

  function handleInvalid(errors: FieldErrors<Values>): void {
    reset();
    onInvalid?.(errors);
  }

  function submit(): void {
    // The keyboard's return key stays enabled while the button is not.
    if (!isPending) {
      void form.handleSubmit((values) => mutate(values, { onSuccess, onError }), handleInvalid)();
    }
  }

  return { form, submit, isPending, error, result: data };
}
