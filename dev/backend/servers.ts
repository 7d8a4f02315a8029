import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { connect } from 'node:net';

import type { PortName } from '../settings';
import { getPort, LOOPBACK_HOST } from './addresses';

export async function startHttpServer(
  portName: PortName,
  listener: RequestListener,
  host = LOOPBACK_HOST,
): Promise<Server> {
  const server = createServer(listener).listen(getPort(portName), host);
  await once(server, 'listening');
  return server;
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
