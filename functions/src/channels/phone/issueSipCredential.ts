import { issueSipCredentialContract, type SipCredential } from '@/domain/callables/calls';
import { AppError } from '@/domain/errors';
import { getUnixTime } from 'date-fns/getUnixTime';

import { SIP_CREDENTIAL_SECRET, SIP_REALM, SIP_WEBSOCKET_URL } from './parameters';
import { deriveSipPassword } from './signatures';
import { requireMember } from '../../core/authorization';
import { getChannels } from '../../core/collections';
import { defineCallable } from '../../core/defineCallable';
import { findDocument } from '../../core/documents';

/** The gateway cannot revoke a credential, so this bounds how long a removed agent can use it. */
const LIFETIME_SEC = 300;

export function createSipCredential(number: string, agentId: string, now: number): SipCredential {
  const username = `${getUnixTime(now) + LIFETIME_SEC}:${number}:${agentId}`;
  return {
    websocketUrl: SIP_WEBSOCKET_URL.value(),
    uri: `sip:${number}@${SIP_REALM.value()}`,
    username,
    password: deriveSipPassword(username, SIP_CREDENTIAL_SECRET.value()),
    lifetimeSec: LIFETIME_SEC,
  };
}

export const issueSipCredential = defineCallable({
  contract: issueSipCredentialContract,
  authorize: requireMember,
  options: { secrets: [SIP_CREDENTIAL_SECRET] },
  handle: async ({ agent, workspace }) => {
    const channel = (await findDocument(getChannels(workspace.id).doc('phone')))?.data;
    if (channel?.state !== 'connected') {
      throw new AppError(
        'channel_not_connected',
        `Phone channel of ${workspace.id} is not connected`,
      );
    }
    return createSipCredential(channel.address, agent.id, Date.now());
  },
});
