import { z } from 'zod';

import { WHATSAPP_API_URL } from '../parameters';

const REQUEST_TIMEOUT_MS = 30_000;

const errorResponseSchema = z.object({
  error: z.object({
    code: z.number(),
    error_subcode: z.number().optional(),
    error_user_msg: z.string().optional(),
    fbtrace_id: z.string().optional(),
  }),
});

/** Failures of `fetch` that occur before any byte of the request has been sent. */
const connectFailureSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

/** A refusal by the Graph API. Its own `message` is left out because it can quote the access token. */
export class GraphError extends Error {
  readonly httpStatus: number;
  readonly errorCode: number;
  readonly errorSubcode: number | null;
  /** An explanation that Meta wrote for end users. */
  readonly userMessage: string | null;

  constructor(httpStatus: number, { error }: z.infer<typeof errorResponseSchema>) {
    super(`Graph API answered HTTP ${httpStatus}, code ${error.code}, trace ${error.fbtrace_id}`);
    this.name = 'GraphError';
    this.httpStatus = httpStatus;
    this.errorCode = error.code;
    this.errorSubcode = error.error_subcode ?? null;
    this.userMessage = error.error_user_msg ?? null;
  }
}

interface GraphRequest<T> {
  method: 'GET' | 'POST' | 'DELETE';
  pathSegments: string[];
  query?: Record<string, string>;
  body?: FormData | object;
  responseSchema: z.ZodType<T>;
}

export const successResponseSchema = z.object({ success: z.literal(true) });

export function isConnectFailure(error: unknown): boolean {
  return connectFailureSchema.safeParse(error).success;
}

/** Throws `GraphError` for a refusal. After any other error the outcome is unknown. */
export async function requestGraph<T>(
  { accessToken }: { accessToken: string },
  { method, pathSegments, query, body, responseSchema }: GraphRequest<T>,
): Promise<T> {
  const url = new URL(
    [WHATSAPP_API_URL.value(), ...pathSegments.map(encodeURIComponent)].join('/'),
  );
  url.search = new URLSearchParams(query).toString();
  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      ...(!isMultipart && { 'content-type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseBody: unknown = await response.json();
  if (!response.ok) {
    throw new GraphError(response.status, errorResponseSchema.parse(responseBody));
  }
  return responseSchema.parse(responseBody);
}
