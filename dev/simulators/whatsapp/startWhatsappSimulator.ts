import express from 'express';

import { startHttpServer } from '../../backend/servers';

export async function startWhatsappSimulator(): Promise<void> {
  await startHttpServer('whatsapp', express());
}
