import express from 'express';

import { createControlRouter } from './createControlRouter';
import { createGraphRouter } from './graph/createGraphRouter';
import { startHttpServer } from '../../backend/servers';

export async function startWhatsappSimulator(): Promise<void> {
  const app = express().use('/control', createControlRouter()).use(createGraphRouter());
  await startHttpServer('whatsapp', app);
}
