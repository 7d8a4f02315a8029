import { AppError } from '@/domain/errors';
import type { Response } from 'express';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { z } from 'zod';

import { requireMember, toUser, type Member, type User } from '../core/authorization';
import { adminApp } from '../core/firebaseAdmin';
import { toHttpsError } from '../core/httpsErrors';

interface EndpointDefinition<Query> {
  method: 'GET' | 'POST';
  querySchema: z.ZodType<Query>;
  options: HttpsOptions;
  handle: (
    member: Member,
    request: { query: Query; body: Buffer },
    response: Response,
  ) => Promise<void>;
}

async function findUser(request: Request): Promise<User | null> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (idToken === undefined) {
    return null;
  }
  try {
    const token = await getAuth(adminApp).verifyIdToken(idToken);
    return toUser(token.uid, token);
  } catch (error) {
    if (error instanceof FirebaseAuthError) {
      return null;
    }
    throw error;
  }
}

function getHttpStatus(error: AppError): number {
  return error.code === 'file_too_large' ? 413 : toHttpsError(error).httpErrorCode.status;
}

/** The counterpart of `defineCallable` for raw bytes, with the access level `requireMember`. */
export function defineMemberEndpoint<Query>({
  method,
  querySchema,
  options,
  handle,
}: EndpointDefinition<Query>): HttpsFunction {
  return onRequest(options, async (request, response) => {
    if (request.method !== method) {
      response.set('Allow', method).sendStatus(405);
      return;
    }
    try {
      const member = await requireMember(await findUser(request));
      const query = querySchema.safeParse(request.query);
      if (!query.success) {
        throw new AppError('invalid_request', z.prettifyError(query.error));
      }
      const { rawBody: body = Buffer.alloc(0) } = request;
      await handle(member, { query: query.data, body }, response);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const { code, message, parameters } = error;
      response.status(getHttpStatus(error)).json({ code, message, parameters });
    }
  });
}
