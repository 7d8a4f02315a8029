import express from 'express';

import { startHttpServer } from '../../backend/servers';

export async function startPhoneSimulator(): Promise<void> {
  await startHttpServer('phone', express());
}
