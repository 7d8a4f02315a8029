import { z } from 'zod';

/** What the app and a callable function agree on. The function is exported under `name`. */
export interface CallableContract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

export const emptySchema = z.object({});
