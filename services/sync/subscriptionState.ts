import { AppError } from '@/domain/errors';
import {
  subscriptionSchema,
  workspaceSchema,
  type Subscription,
  type Workspace,
} from '@/domain/models/workspace';
import { getWorkspacePath } from '@/domain/paths';

import type { DocumentApi } from '../api/documentApi';
import type { Cache } from '../cache/cache';
import { CACHED_WORKSPACE, readCachedDocument, writeCachedDocument } from '../cache/documents';

/** The plan is managed outside the app, which only reads its state. */
export interface SubscriptionState {
  /** The last known state, without a network request. Null while no workspace is cached. */
  get(): Promise<Subscription | null>;
  /** Asks the server, after which `get` returns the answer. */
  recheck(): Promise<Subscription>;
}

export function createSubscriptionState(documents: DocumentApi, cache: Cache): SubscriptionState {
  function readWorkspace(): Promise<Workspace | null> {
    return cache.read((database) => readCachedDocument(database, CACHED_WORKSPACE));
  }

  return {
    get: async () => subscriptionSchema.nullable().parse(await readWorkspace()),
    async recheck() {
      const cachedWorkspace = await readWorkspace();
      if (cachedWorkspace === null) {
        throw new AppError('not_a_member', 'No workspace is cached');
      }
      const document = await documents.fetchDocument(getWorkspacePath(cachedWorkspace.id));
      const workspace = workspaceSchema.parse(document?.data);
      await writeCachedDocument(cache, CACHED_WORKSPACE, workspace);
      return subscriptionSchema.parse(workspace);
    },
  };
}
