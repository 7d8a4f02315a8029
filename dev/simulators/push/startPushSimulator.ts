import express, { json, type Request, type Response } from 'express';
import { z } from 'zod';

import type { DeliveredPush } from './deliveredPush';
import {
  findDeliveryError,
  getPlatformName,
  gorushRequestSchema,
  toDeliveredPush,
  type GorushNotification,
} from './gorushRequest';
import { FUNCTION_SECRETS } from '../../backend/environment';
import { startHttpServer } from '../../backend/servers';

interface SimulatorState {
  deliveries: DeliveredPush[];
  unregisteredTokens: Set<string>;
}

/** Returns Gorush's log entries for the tokens that failed. */
function deliverNotification(state: SimulatorState, notification: GorushNotification): object[] {
  return notification.tokens.flatMap((token) => {
    const error = findDeliveryError(notification, state.unregisteredTokens.has(token));
    if (error === null) {
      state.deliveries.push(toDeliveredPush(notification, token));
      return [];
    }
    return {
      notif_id: notification.notif_id,
      type: 'failed-push',
      platform: getPlatformName(notification),
      token: '*'.repeat(token.length),
      message: notification.message,
      error,
    };
  });
}

function handlePushRequest(state: SimulatorState, request: Request, response: Response): void {
  if (request.get('Authorization') !== `Bearer ${FUNCTION_SECRETS.PUSH_GATEWAY_TOKEN}`) {
    response.status(401).json({ code: 401, message: 'Unauthorized' });
    return;
  }
  const body = gorushRequestSchema.safeParse(request.body);
  if (!body.success) {
    response.status(400).json({ code: 400, message: z.prettifyError(body.error) });
    return;
  }
  const { notifications } = body.data;
  response.json({
    success: 'ok',
    counts: notifications.flatMap((notification) => notification.tokens).length,
    logs: notifications.flatMap((notification) => deliverNotification(state, notification)),
  });
}

/** Simulates Gorush with `sync: true`, together with APNs and FCM behind it. */
export async function startPushSimulator(): Promise<void> {
  const state: SimulatorState = { deliveries: [], unregisteredTokens: new Set() };
  const app = express()
    .post('/api/push', json({ limit: '1mb' }), (request, response) =>
      handlePushRequest(state, request, response),
    )
    .get('/control/devices/:token', ({ params }, response) => {
      response.json(state.deliveries.filter(({ token }) => token === params.token));
    })
    .delete('/control/devices/:token', ({ params }, response) => {
      state.unregisteredTokens.add(params.token);
      response.json({});
    });
  await startHttpServer('push', app);
}
