import { getPort } from '@/dev/backend/addresses';

const FIRST_PORT_OFFSET = 30;
const PORTS_PER_WORKER = 34;

/** Each of the two Playwright workers has its own ports, above those of the backend. */
export function getCallPorts(workerIndex: number) {
  const firstPort = getPort('app') + FIRST_PORT_OFFSET + workerIndex * PORTS_PER_WORKER;
  return {
    gatewaySip: firstPort,
    gatewayWebsocket: firstPort + 1,
    rtpengine: firstPort + 2,
    customerControl: firstPort + 3,
    // baresip also listens on the next port, for TLS.
    trunkSip: firstPort + 4,
    customerRtp: { min: firstPort + 6, max: firstPort + 13 },
    gatewayRtp: { min: firstPort + 14, max: firstPort + 33 },
  };
}

export type CallPorts = ReturnType<typeof getCallPorts>;
