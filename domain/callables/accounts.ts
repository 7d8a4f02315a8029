import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { createTextField } from '../fields';
import { MAX_DISPLAY_NAME_LENGTH } from '../models/agent';
import { localeSchema } from '../models/common';
import { countryCodeSchema, MAX_WORKSPACE_NAME_LENGTH } from '../models/workspace';
import { parseInviteCode } from '../rules/inviteCodes';

export const MIN_PASSWORD_LENGTH = 8;

export const ACCOUNT_ERROR_CODES = [
  'invalid_credentials',
  'email_in_use',
  'weak_password',
  'too_many_attempts',
  'already_member',
  'invite_code_malformed',
  'invite_unknown',
  'invite_expired',
  'invite_used',
  'invite_email_mismatch',
  'reauthentication_required',
  'successor_required',
  'workspace_deletion_unconfirmed',
] as const;

export const displayNameField = createTextField(MAX_DISPLAY_NAME_LENGTH);

const inviteCodeField = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(parseInviteCode)
  .pipe(z.string('invite_code_malformed'));

/** Starts a trial with the caller as its admin. Refused with `already_member` for an active agent. */
export const createWorkspaceContract = {
  name: 'createWorkspace',
  requestSchema: z.object({
    name: createTextField(MAX_WORKSPACE_NAME_LENGTH),
    displayName: displayNameField,
    defaultLocale: localeSchema,
    defaultCountry: countryCodeSchema,
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const updateWorkspaceContract = {
  name: 'updateWorkspace',
  requestSchema: createWorkspaceContract.requestSchema.pick({ name: true, defaultCountry: true }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Repeating a request that succeeded changes nothing. */
export const acceptInviteContract = {
  name: 'acceptInvite',
  requestSchema: z.object({
    code: inviteCodeField,
    displayName: displayNameField,
    locale: localeSchema,
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/**
 * Requires a recent sign-in. The last admin of a working team is refused with `successor_required`.
 * A last admin who is alone, or whose gate is closed, deletes the workspace too, and is refused
 * with `workspace_deletion_unconfirmed` until `isWorkspaceDeletionConfirmed` is set.
 */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.object({ isWorkspaceDeletionConfirmed: z.boolean() }),
  responseSchema: emptySchema,
} satisfies CallableContract;
