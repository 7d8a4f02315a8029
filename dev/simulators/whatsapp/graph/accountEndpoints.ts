import { createHmac } from 'node:crypto';

import { formatAddress } from '@/domain/rules/addresses';

import { assertObjectId, GraphRefusal, type EndpointContext } from './endpoint';

export function describePhoneNumber({ account }: EndpointContext): object {
  return {
    id: account.phoneNumberId,
    display_phone_number: formatAddress(account.phoneNumber),
    status: account.numberStatus,
    health_status: { can_send_message: account.canSendMessage },
  };
}

export function listPhoneNumbers(context: EndpointContext): object {
  assertObjectId(context.request, context.account.accountId);
  return { data: [describePhoneNumber(context)] };
}

export function listPermissions({ account, request }: EndpointContext): object {
  const { appsecret_proof: proof } = request.query;
  const expectedProof = createHmac('sha256', account.appSecret).update(account.accessToken);
  if (proof !== undefined && proof !== expectedProof.digest('hex')) {
    throw new GraphRefusal('Invalid appsecret_proof provided in the API argument');
  }
  return { data: account.permissions.map((permission) => ({ permission, status: 'granted' })) };
}

export function subscribeApp({ account, request }: EndpointContext): object {
  assertObjectId(request, account.accountId);
  account.isSubscribed = true;
  return { success: true };
}
