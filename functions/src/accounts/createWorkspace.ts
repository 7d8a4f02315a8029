import { randomUUID } from 'node:crypto';

import { createWorkspaceContract } from '@/domain/callables/accounts';
import { TRIAL_DURATION_DAYS } from '@/domain/models/workspace';
import { addDays } from 'date-fns/addDays';

import { addMembership } from './addMembership';
import { requireUser } from '../core/authorization';
import { getWorkspaces } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

export const createWorkspace = defineCallable({
  contract: createWorkspaceContract,
  authorize: requireUser,
  handle: (user, { displayName, ...workspaceFields }) =>
    retryOnConflict(async () => {
      const workspaceId = randomUUID();
      const createdAt = Date.now();
      const batch = firestore.batch();
      batch.create(getWorkspaces().doc(workspaceId), {
        ...workspaceFields,
        id: workspaceId,
        subscriptionStatus: 'trial',
        subscriptionEndsAt: addDays(createdAt, TRIAL_DURATION_DAYS).getTime(),
        createdAt,
      });
      await addMembership(batch, user, {
        workspaceId,
        role: 'admin',
        displayName,
        locale: workspaceFields.defaultLocale,
      });
      await batch.commit();
      return {};
    }),
});
