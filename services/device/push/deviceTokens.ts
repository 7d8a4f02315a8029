import { deleteDeviceTokenContract } from '@/domain/callables/push';
import { idSchema } from '@/domain/models/common';
import { getDeviceTokensPath, type DeviceToken } from '@/domain/models/push';
import { logError } from '@/lib/logError';

import type { PushPort } from './pushPort';
import type { FunctionsApi } from '../../api/functionsApi';
import type { Cache } from '../../cache/cache';
import { readCachedDocument, writeCachedDocument } from '../../cache/documents';
import { consumeListener, runWithRetry, type SyncContext } from '../../sync/syncContext';

const TOKEN_ID_LENGTH = 24;
const CACHED_TOKEN_ID = { name: 'deviceTokenId', schema: idSchema };

/** Derived from the token, so that registering it again replaces its document. */
function getTokenId(token: string): string {
  return token.replace(/[^a-z\d]/gi, '').slice(-TOKEN_ID_LENGTH);
}

export function readDeviceTokenId(cache: Cache): Promise<string | null> {
  return cache.read((database) => readCachedDocument(database, CACHED_TOKEN_ID));
}

/** Does not wait for the response. A token that stays is deleted once the gateway reports it as dead. */
export function requestTokenDeletion(functions: FunctionsApi, tokenId: string): void {
  functions
    .call(deleteDeviceTokenContract, { tokenId })
    .catch((error) => logError('Deleting the device token failed', error));
}

/** Keeps this device's current token stored under `agentId` until the context aborts. */
export function syncDeviceToken(
  context: SyncContext,
  push: PushPort,
  agentId: string,
): Promise<void> {
  let savedToken: string | null = null;

  async function saveToken(device: DeviceToken): Promise<void> {
    // The platforms also report the result of `register` as a change.
    if (device.token !== savedToken) {
      const tokenId = getTokenId(device.token);
      await writeCachedDocument(context.cache, CACHED_TOKEN_ID, tokenId);
      await context.documents.setDocument(`${getDeviceTokensPath(agentId)}/${tokenId}`, device);
      savedToken = device.token;
    }
  }

  return runWithRetry(context, 'device token', () =>
    consumeListener<DeviceToken>(
      context.signal,
      ({ onData, onError }) => {
        push.register().then(onData, onError);
        return push.onTokenChange(onData);
      },
      saveToken,
    ),
  );
}
