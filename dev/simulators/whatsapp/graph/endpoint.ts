import { setTimeout as sleep } from 'node:timers/promises';

import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';

import { findAccountByToken, type AccountState } from '../accounts';
import type { Fault } from '../controlContracts';

const INVALID_PARAMETER_CODE = 100;
const INVALID_TOKEN_CODE = 190;
const MISSING_PERMISSION_CODE = 200;
const UNKNOWN_OBJECT_SUBCODE = 33;

const HTTP_STATUS_BY_CODE = new Map([
  [1, 500],
  [2, 503],
  [INVALID_TOKEN_CODE, 401],
  [MISSING_PERMISSION_CODE, 403],
  [131000, 500],
]);

const REQUIRED_PERMISSIONS: Partial<Record<Fault['endpoint'], string>> = {
  messages: 'whatsapp_business_messaging',
  media: 'whatsapp_business_messaging',
  templates: 'whatsapp_business_management',
};

export class GraphRefusal extends Error {
  constructor(
    message: string,
    readonly code = INVALID_PARAMETER_CODE,
    readonly subcode?: number,
  ) {
    super(message);
  }
}

export interface EndpointContext {
  account: AccountState;
  request: Request;
  fault: Fault | undefined;
}

export function createUnknownObjectRefusal(): GraphRefusal {
  const message = 'The object does not exist, or cannot be loaded due to missing permissions';
  return new GraphRefusal(message, INVALID_PARAMETER_CODE, UNKNOWN_OBJECT_SUBCODE);
}

/** Refuses a path whose `:id` is not `expectedId`. */
export function assertObjectId(request: Request, expectedId: string): void {
  if (request.params.id !== expectedId) {
    throw createUnknownObjectRefusal();
  }
}

export function parseParameters<T>(schema: z.ZodType<T>, parameters: unknown): T {
  const result = schema.safeParse(parameters);
  if (!result.success) {
    throw new GraphRefusal(z.prettifyError(result.error));
  }
  return result.data;
}

function authorizeRequest(request: Request, endpoint: Fault['endpoint']): AccountState {
  const account = findAccountByToken(request.headers.authorization?.replace('Bearer ', ''));
  if (account === undefined) {
    throw new GraphRefusal('Invalid OAuth access token', INVALID_TOKEN_CODE);
  }
  const permission = REQUIRED_PERMISSIONS[endpoint];
  if (permission !== undefined && !account.permissions.includes(permission)) {
    throw new GraphRefusal(`Requires the permission ${permission}`, MISSING_PERMISSION_CODE);
  }
  return account;
}

function consumeFault(account: AccountState, endpoint: Fault['endpoint']): Fault | undefined {
  const fault = account.faults.find((entry) => entry.endpoint === endpoint && entry.count > 0);
  if (fault !== undefined) {
    fault.count -= 1;
  }
  if (fault?.errorCode !== undefined) {
    throw new GraphRefusal('Injected error', fault.errorCode);
  }
  return fault;
}

function sendRefusal(response: Response, { message, code, subcode }: GraphRefusal): void {
  response.status(HTTP_STATUS_BY_CODE.get(code) ?? 400).json({
    error: {
      message: `(#${code}) ${message}`,
      type: 'OAuthException',
      code,
      ...(subcode !== undefined && { error_subcode: subcode, error_user_msg: message }),
      error_data: { details: message },
      fbtrace_id: 'simulator',
    },
  });
}

/** Wraps `handle` in authorization, injected faults and the Graph API's error format. */
export function defineEndpoint(
  endpoint: Fault['endpoint'],
  handle: (context: EndpointContext) => object | Promise<object>,
): RequestHandler {
  return async (request, response) => {
    try {
      const account = authorizeRequest(request, endpoint);
      const fault = consumeFault(account, endpoint);
      const result = await handle({ account, request, fault });
      if (fault !== undefined) {
        await sleep(fault.delayMs);
      }
      if (fault?.dropResponse) {
        response.destroy();
      } else {
        response.send(result);
      }
    } catch (error) {
      if (!(error instanceof GraphRefusal)) {
        throw error;
      }
      sendRefusal(response, error);
    }
  };
}
