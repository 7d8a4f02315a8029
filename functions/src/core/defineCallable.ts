import type { CallableContract } from '@/domain/callables/contract';
import { AppError } from '@/domain/errors';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

import { toUser, type User } from './authorization';
import { toHttpsError } from './httpsErrors';

interface CallableDefinition<
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  Caller,
> {
  contract: CallableContract<RequestSchema, ResponseSchema>;
  /** The access level: `requireUser`, `requireMember` or `requireAdmin`. */
  authorize: (user: User | null) => Caller | Promise<Caller>;
  options?: CallableOptions<z.input<RequestSchema>>;
  handle: (caller: Caller, request: z.output<RequestSchema>) => Promise<z.output<ResponseSchema>>;
}

/** The one entry to every callable: checks access, parses the request and reports refusals. */
export function defineCallable<
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  Caller,
>({
  contract,
  authorize,
  options = {},
  handle,
}: CallableDefinition<RequestSchema, ResponseSchema, Caller>): CallableFunction<
  z.input<RequestSchema>,
  Promise<z.output<ResponseSchema>>
> {
  return onCall<z.input<RequestSchema>, Promise<z.output<ResponseSchema>>>(
    options,
    async ({ auth, data }) => {
      try {
        const caller = await authorize(auth ? toUser(auth.uid, auth.token) : null);
        const request = contract.requestSchema.safeParse(data);
        if (!request.success) {
          throw new AppError(
            'invalid_request',
            `${contract.name}: ${z.prettifyError(request.error)}`,
          );
        }
        return await handle(caller, request.data);
      } catch (error) {
        throw error instanceof AppError ? toHttpsError(error) : error;
      }
    },
  );
}
