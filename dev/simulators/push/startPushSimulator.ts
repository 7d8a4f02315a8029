import express from 'express';

import { startHttpServer } from '../../backend/servers';

export async function startPushSimulator(): Promise<void> {
  await startHttpServer('push', express());
}
