import { connectEmailChannelContract } from '@/domain/callables/channels';
import { AppError } from '@/domain/errors';
import type { EmailSettings } from '@/domain/models/emailSettings';

import { findMailAccount } from './mailAccount';
import { saveMailAccount } from './saveMailAccount';
import { testMailAccount } from './testMailAccount';
import { requireAdmin } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';

/** A stored password goes only to the hosts, and with the user name, for which it was typed. */
function canReusePassword(stored: EmailSettings, changed: EmailSettings): boolean {
  return (
    stored.username === changed.username &&
    stored.imap.host === changed.imap.host &&
    stored.smtp.host === changed.smtp.host
  );
}

async function requireStoredPassword(
  workspaceId: string,
  settings: EmailSettings,
): Promise<string> {
  const storedAccount = await findMailAccount(workspaceId);
  if (storedAccount === null || !canReusePassword(storedAccount, settings)) {
    throw new AppError(
      'mail_password_required',
      `Workspace ${workspaceId} has no stored password for these hosts and this username`,
    );
  }
  return storedAccount.password;
}

export const connectEmailChannel = defineCallable({
  contract: connectEmailChannelContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, request) => {
    const settings = { ...request, username: request.username || request.address };
    const password = request.password || (await requireStoredPassword(workspace.id, settings));
    const account = { ...settings, password };
    await saveMailAccount(workspace.id, account, await testMailAccount(account));
    return {};
  },
});
