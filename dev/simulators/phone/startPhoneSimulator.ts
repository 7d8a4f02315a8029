import { randomUUID } from 'node:crypto';

import { sipCredentialSchema } from '@/domain/callables/calls';
import { deriveSipPassword } from '@/functions/src/channels/phone/signatures';
import { getUnixTime } from 'date-fns/getUnixTime';
import express, { json, Router, type NextFunction, type Request, type Response } from 'express';
import { z } from 'zod';

import { CallRegistry } from './CallRegistry';
import { customerActionSchema, simulatedCallSchema } from './simulatedCall';
import { EMULATOR_HOST } from '../../backend/addresses';
import { FUNCTION_SECRETS } from '../../backend/environment';
import { startHttpServer } from '../../backend/servers';

const LONG_POLL_TIMEOUT_MS = 25_000;
const SIP_STATUS_BY_ACTION = { hangUp: 487, reject: 603, busy: 486, timeOut: 408, fail: 503 };

const partiesSchema = simulatedCallSchema.pick({ shopNumber: true, customerNumber: true });
const listQuerySchema = z.object({ shopNumber: z.string(), knownRevision: z.coerce.number() });
const dialSchema = z.object({ customerNumber: z.e164() });
const agentRequestSchema = z.object({ credential: sipCredentialSchema });

/** Checks the credential as the gateway does. */
function authenticateAgent(requestBody: unknown): { shopNumber: string; agentId: string } {
  const { username, password } = agentRequestSchema.parse(requestBody).credential;
  const [expiry, shopNumber = '', agentId = ''] = username.split(':');
  const expectedPassword = deriveSipPassword(username, FUNCTION_SECRETS.SIP_CREDENTIAL_SECRET);
  if (password !== expectedPassword || Number(expiry) < getUnixTime(Date.now())) {
    throw new Error(`SIP credential ${username} is invalid or expired`);
  }
  return { shopNumber, agentId };
}

function createCustomerRoutes(registry: CallRegistry): Router {
  return Router()
    .post('/calls', async (request, response) => {
      const parties = partiesSchema.parse(request.body);
      response.json(
        await registry.startCall({ ...parties, callId: randomUUID(), direction: 'inbound' }),
      );
    })
    .post('/calls/:callId/:action', async ({ params }, response) => {
      const action = customerActionSchema.parse(params.action);
      const call =
        action === 'answer'
          ? await registry.answerCall(params.callId)
          : await registry.endCall(params.callId, SIP_STATUS_BY_ACTION[action]);
      response.json(call);
    });
}

function createAgentRoutes(registry: CallRegistry): Router {
  return Router()
    .post('/calls/:callId/dial', async (request, response) => {
      const parties = { ...authenticateAgent(request.body), ...dialSchema.parse(request.body) };
      const { callId } = request.params;
      response.json(await registry.startCall({ ...parties, callId, direction: 'outbound' }));
    })
    .post('/calls/:callId/answer', async (request, response) => {
      const { agentId } = authenticateAgent(request.body);
      response.json(await registry.answerCall(request.params.callId, agentId));
    });
}

/** Answers once the revision differs from `knownRevision`, or after `LONG_POLL_TIMEOUT_MS`. */
function sendCallList(registry: CallRegistry, request: Request, response: Response): void {
  const { shopNumber, knownRevision } = listQuerySchema.parse(request.query);
  const isUnchanged = registry.listCalls(shopNumber).revision === knownRevision;
  const timer = setTimeout(sendResponse, isUnchanged ? LONG_POLL_TIMEOUT_MS : 0);
  registry.on('change', sendResponse);

  function sendResponse(): void {
    clearTimeout(timer);
    registry.off('change', sendResponse);
    response.json(registry.listCalls(shopNumber));
  }
}

/** Simulates the SIP gateway and the phone network. It carries no audio. */
export async function startPhoneSimulator(): Promise<void> {
  const registry = new CallRegistry().setMaxListeners(0);
  const app = express()
    .use(json(), (_request, response, next) => {
      response.set({
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': 'Content-Type',
        'Cache-Control': 'no-store',
      });
      next();
    })
    .get('/calls', (request, response) => sendCallList(registry, request, response))
    .use('/customer', createCustomerRoutes(registry))
    .use('/agent', createAgentRoutes(registry))
    .use((error: unknown, _request: Request, response: Response, next: NextFunction) =>
      error instanceof Error ? response.status(400).type('text').send(error.message) : next(error),
    );
  await startHttpServer('phone', app, EMULATOR_HOST);
}
