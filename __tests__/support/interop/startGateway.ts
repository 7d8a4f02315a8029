import path from 'node:path';
import { connect } from 'node:tls';

import { LOOPBACK_HOST, ROOT_DIRECTORY } from '@/dev/backend/addresses';
import {
  FUNCTION_PARAMETERS,
  FUNCTION_SECRETS,
  TLS_CERTIFICATE_PATH,
  TLS_KEY_PATH,
} from '@/dev/backend/environment';
import { CALL_WEBHOOK_URL } from '@/dev/simulators/phone/callEvents';

import type { CallPorts } from './callPorts';
import { startDaemon } from './daemon';

/** Runs the product's own start script on loopback. */
export async function startGateway(ports: CallPorts, stateDirectory: string, settings: object) {
  const gateway = startDaemon([path.join(ROOT_DIRECTORY, 'gateway/start.sh')], {
    LISTEN_IP: LOOPBACK_HOST,
    SIP_PORT: ports.gatewaySip,
    WEBSOCKET_PORT: ports.gatewayWebsocket,
    RTPENGINE_PORT: ports.rtpengine,
    RTP_PORT_MIN: ports.gatewayRtp.min,
    RTP_PORT_MAX: ports.gatewayRtp.max,
    STATE_DIRECTORY: stateDirectory,
    TLS_CERTIFICATE_PATH,
    TLS_KEY_PATH,
    SIP_REALM: FUNCTION_PARAMETERS.SIP_REALM,
    SIP_CREDENTIAL_SECRET: FUNCTION_SECRETS.SIP_CREDENTIAL_SECRET,
    CALL_EVENT_SECRET: FUNCTION_SECRETS.CALL_EVENT_SECRET,
    CALL_WEBHOOK_URL,
    TRUNK_HOST: `${LOOPBACK_HOST}:${ports.trunkSip}`,
    TRUNK_NETWORKS: `127.0.9.0/24,${LOOPBACK_HOST}/32`,
    COUNTRY_CODE: 49,
    ...settings,
  });
  // The port opens early. A TLS handshake completes only when the workers run.
  const socket = await gateway.waitForSocket(
    () => connect(ports.gatewayWebsocket, LOOPBACK_HOST),
    'secureConnect',
  );
  socket.destroy();
  return gateway;
}
