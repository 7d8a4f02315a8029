import express from 'express';

import { createControlRouter } from './createControlRouter';
import { createGraphRouter } from './graph/createGraphRouter';
import { startHttpServer } from '../../backend/servers';

export async function startWhatsappSimulator(): Promise<void> {
  const app = express().use('/control', createControlRouter()).use(createGraphRouter());
  const server = await startHttpServer('whatsapp', app);
  // Closing an idle connection can race with its reuse, which would look like a lost response.
  server.keepAliveTimeout = 0;
}
