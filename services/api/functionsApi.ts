import type { z } from 'zod';

import type { CallableContract } from '@/domain/callables/contract';

export interface FunctionsApi {
  /** Rejects with an `AppError`. */
  call<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    contract: CallableContract<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
  ): Promise<z.output<ResponseSchema>>;
  getUrl(functionName: string): string;
}
