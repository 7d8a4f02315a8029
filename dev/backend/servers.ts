import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { connect } from 'node:net';

import type { PortName } from '../settings';
import { getPort, LOOPBACK_HOST } from './addresses';

export async function startHttpServer(
  portName: PortName,
  listener: RequestListener,
  host = LOOPBACK_HOST,
): Promise<void> {
  // Closing an idle connection races with its reuse by a busy client, whose request then fails.
  const server = createServer({ keepAliveTimeout: 0 }, listener);
  await once(server.listen(getPort(portName), host), 'listening');
}

export function isPortInUse(portName: PortName): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(getPort(portName), LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}

export async function assertPortsFree(portNames: PortName[]): Promise<void> {
  for (const portName of portNames) {
    if (await isPortInUse(portName)) {
      throw new Error(
        `Port ${getPort(portName)} (${portName}) is in use. Stop that process, or move all ports with TRESEN_PORT.`,
      );
    }
  }
}
