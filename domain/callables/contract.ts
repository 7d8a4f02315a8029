import { z } from 'zod';

/** What the app and a callable function agree on. The function is exported under `name`. */
export interface CallableContract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
  /** How long the app waits for the response. The default is 70 seconds. */
  timeoutMs?: number;
}

export const emptySchema = z.object({});
