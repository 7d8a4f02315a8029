import { lookup } from 'node:dns/promises';
import { isIP, isIPv4 } from 'node:net';

import { AppError } from '@/domain/errors';
import { defineString } from 'firebase-functions/params';
import ipaddr from 'ipaddr.js';

const ALLOWED_PRIVATE_MAIL_HOSTS = defineString('ALLOWED_PRIVATE_MAIL_HOSTS', {
  default: '',
  description: 'Comma-separated mail hosts that may resolve to a private or loopback address.',
});

type HostResolver = (host: string) => Promise<string[]>;

interface ResolvedHost {
  /** The checked IP address. Connecting to it leaves no second lookup that could answer otherwise. */
  host: string;
  /** The name that the certificate must carry. TLS allows none for an IP address. */
  servername: string | undefined;
}

async function lookUpAddresses(host: string): Promise<string[]> {
  return (await lookup(host, { all: true })).map(({ address }) => address);
}

function isAllowedPrivateHost(host: string): boolean {
  return ALLOWED_PRIVATE_MAIL_HOSTS.value()
    .split(',')
    .some((allowedHost) => allowedHost.trim().toLowerCase() === host);
}

function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

/** Keeps a workspace from pointing the functions at the operator's own network. */
export async function resolveMailHost(
  host: string,
  resolveAddresses: HostResolver = lookUpAddresses,
): Promise<ResolvedHost> {
  const addresses = await resolveAddresses(host);
  // Cloud Functions have no IPv6 route by default.
  const address = addresses.find(isIPv4) ?? addresses[0];
  if (address === undefined) {
    throw new AppError('mail_host_not_found', `Host ${host} has no address`);
  }
  if (!addresses.every(isPublicAddress) && !isAllowedPrivateHost(host)) {
    throw new AppError(
      'mail_host_not_allowed',
      `Host ${host} has a non-public address and is not in ALLOWED_PRIVATE_MAIL_HOSTS`,
    );
  }
  return { host: address, servername: isIP(host) === 0 ? host : undefined };
}
