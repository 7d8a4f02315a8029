import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import type { CallableContract } from '@/domain/callables/contract';

import { useServices } from './useServices';

/** A callable as a mutation. A refusal shows a toast, unless `meta.hasInlineError` is set. */
export function useCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  contract: CallableContract<RequestSchema, ResponseSchema>,
  options: UseMutationOptions<z.output<ResponseSchema>, Error, z.input<RequestSchema>> = {},
): UseMutationResult<z.output<ResponseSchema>, Error, z.input<RequestSchema>> {
  const { functions } = useServices();
  return useMutation({ ...options, mutationFn: (request) => functions.call(contract, request) });
}
