import express from 'express';

import { startHttpServer } from '../../backend/servers';

export async function startMailSimulator(): Promise<void> {
  await startHttpServer('mailControl', express());
}
