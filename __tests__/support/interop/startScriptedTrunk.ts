import { createHash, randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';

import type { CallPorts } from './callPorts';
import { waitUntil } from '../waitUntil';

const REALM = 'trunk.test';
const NONCE = 'f3a1c9';

export const DIGEST_CHALLENGE = `WWW-Authenticate: Digest realm="${REALM}", nonce="${NONCE}"`;

/** The correct answer to `DIGEST_CHALLENGE` for `request` (RFC 2617). */
export function computeDigestResponse(request: string, username: string, password: string) {
  const hashFields = (...fields: unknown[]) =>
    createHash('md5').update(fields.join(':')).digest('hex');
  const [method, uri] = request.split(' ');
  return hashFields(hashFields(username, REALM, password), NONCE, hashFields(method, uri));
}

/** A trunk that sends the SIP messages a test gives it, for the signalling that baresip cannot produce. */
export async function startScriptedTrunk(ports: CallPorts) {
  const socket = createSocket('udp4').bind(ports.trunkSip, LOOPBACK_HOST);
  await once(socket, 'listening');
  const address = `${LOOPBACK_HOST}:${ports.trunkSip}`;
  const messages: string[] = [];
  socket.on('message', (message) => messages.push(message.toString()));

  function sendMessage(lines: string[]) {
    socket.send(
      [...lines, 'Content-Length: 0', '', ''].join('\r\n'),
      ports.gatewaySip,
      LOOPBACK_HOST,
    );
  }

  return {
    messages,

    sendRequest(method: string, from: string, to: string, extraHeaders: string[] = []) {
      sendMessage([
        `${method} sip:tresen@${LOOPBACK_HOST}:${ports.gatewaySip} SIP/2.0`,
        `Via: SIP/2.0/UDP ${address};branch=z9hG4bK${randomUUID()}`,
        `From: <sip:${from}@${REALM}>;tag=trunk`,
        `To: <sip:${to}@${REALM}>`,
        `Call-ID: ${randomUUID()}`,
        `CSeq: 1 ${method}`,
        `Contact: <sip:${address}>`,
        'Max-Forwards: 70',
        ...extraHeaders,
      ]);
    },

    sendResponse(request: string, status: string, extraHeaders: string[] = []) {
      const copiedHeaders = request
        .split('\r\n')
        .filter((line) => /^(Via|From|To|Call-ID|CSeq):/.test(line));
      sendMessage([`SIP/2.0 ${status}`, ...copiedHeaders, ...extraHeaders]);
    },

    waitForMessage(pattern: RegExp) {
      return waitUntil(() => {
        const message = messages.find((text) => pattern.test(text));
        if (message === undefined) {
          throw new Error(`No SIP message matches ${pattern}:\n${messages.join('\n')}`);
        }
        return message;
      });
    },

    stop: () => socket.close(),
  };
}

export type ScriptedTrunk = Awaited<ReturnType<typeof startScriptedTrunk>>;
