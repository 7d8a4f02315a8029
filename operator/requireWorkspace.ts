import { z } from 'zod';

import { idSchema } from '@/domain/models/common';
import type { Workspace } from '@/domain/models/workspace';
import { parseTypedEmail } from '@/domain/rules/addresses';
import { isActiveAdmin } from '@/domain/rules/teamRoles';
import { getAgents, getWorkspaces } from '@/functions/src/core/collections';
import { findDocument } from '@/functions/src/core/documents';

export const workspaceOptionSchema = z.string('Expected a workspace id or an admin e-mail address');

async function findWorkspaceId(idOrAdminEmail: string): Promise<string | undefined> {
  const email = parseTypedEmail(idOrAdminEmail);
  if (email === null) {
    return idSchema.safeParse(idOrAdminEmail.trim()).data;
  }
  const agents = await getAgents().where('email', '==', email).get();
  return agents.docs.map((snapshot) => snapshot.data()).find(isActiveAdmin)?.workspaceId;
}

/** Resolves the `--workspace` option: a workspace's id, or the e-mail address of one of its admins. */
export async function requireWorkspace(idOrAdminEmail: string): Promise<Workspace> {
  const workspaceId = await findWorkspaceId(idOrAdminEmail);
  const workspace = workspaceId && (await findDocument(getWorkspaces().doc(workspaceId)));
  if (!workspace) {
    throw new Error(`No workspace has the id or admin e-mail address "${idOrAdminEmail}"`);
  }
  return workspace.data;
}
