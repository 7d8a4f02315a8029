import { randomInt } from 'node:crypto';

import type { IssuedInvite } from '@/domain/callables/team';
import { AppError } from '@/domain/errors';
import { INVITE_VALIDITY_DAYS, type Invite } from '@/domain/models/invite';
import {
  createInviteLink,
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@/domain/rules/inviteCodes';
import { fillPlaceholders } from '@/domain/rules/placeholders';
import germanTexts from '@/locales/de/team.json';
import englishTexts from '@/locales/en/team.json';
import { addDays } from 'date-fns/addDays';

import { getInvites } from './inviteDocuments';
import { listActiveAgents } from './teamDocuments';
import { sendPlainEmail } from '../channels/email/sendPlainEmail';
import type { Member } from '../core/authorization';
import { hashKey } from '../core/hashKey';

const INVITE_MAIL_TEXTS = { en: englishTexts.inviteMail, de: germanTexts.inviteMail };

function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return formatInviteCode(characters.join(''));
}

/** Stores the workspace's one invite for `email` with a new code, and mails it if that is possible. */
export async function issueInvite(
  { agent, workspace }: Member,
  { email, role }: Pick<Invite, 'email' | 'role'>,
): Promise<IssuedInvite> {
  const team = await listActiveAgents(workspace.id);
  if (team.some(({ data }) => data.email === email)) {
    throw new AppError('already_in_team', `An active agent of ${workspace.id} has this address`);
  }

  const id = hashKey(`${workspace.id}/${email}`);
  const code = generateInviteCode();
  const expiresAt = addDays(Date.now(), INVITE_VALIDITY_DAYS).getTime();
  await getInvites()
    .doc(id)
    .set({
      id,
      workspaceId: workspace.id,
      email,
      role,
      codeHash: hashKey(code),
      issuerAgentId: agent.id,
      expiresAt,
      acceptedAt: null,
    });

  const mailTexts = INVITE_MAIL_TEXTS[workspace.defaultLocale];
  const values = {
    adminName: agent.displayName,
    shopName: workspace.name,
    email,
    code,
    link: createInviteLink(code),
    dayCount: String(INVITE_VALIDITY_DAYS),
  };
  const subject = fillPlaceholders(mailTexts.subject, values);
  const text = fillPlaceholders(mailTexts.text, values);
  const wasEmailed = await sendPlainEmail(workspace.id, { to: email, subject, text });
  return { email, code, expiresAt, text, wasEmailed };
}
