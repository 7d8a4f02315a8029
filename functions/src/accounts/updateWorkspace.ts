import { updateWorkspaceContract } from '@/domain/callables/accounts';

import { requireAdmin } from '../core/authorization';
import { getWorkspaces } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addUpdatedAt } from '../core/documents';

export const updateWorkspace = defineCallable({
  contract: updateWorkspaceContract,
  authorize: requireAdmin,
  async handle({ workspace }, { name, defaultCountry }) {
    await getWorkspaces().doc(workspace.id).update(addUpdatedAt({ name, defaultCountry }));
    return {};
  },
});
