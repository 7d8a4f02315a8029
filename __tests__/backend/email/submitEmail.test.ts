import { updateMailbox } from '@/dev/simulators/mail/mailSimulatorClient';
import { composeEmail } from '@/functions/src/channels/email/outbound/composeEmail';
import { submitEmail } from '@/functions/src/channels/email/outbound/submitEmail';

import {
  createEmailWorkspace,
  deleteTestMailboxes,
  type EmailWorkspace,
} from '../../support/backend/email';
import { buildEmailDraft } from '../../support/mime';

afterEach(deleteTestMailboxes);

let workspace: EmailWorkspace;

beforeEach(async () => {
  workspace = await createEmailWorkspace();
});

it.each([
  ['login', null, 'transient', 'provider_unreachable'],
  ['login', '454 4.7.0 Temporary authentication failure', 'transient', 'provider_unreachable'],
  ['login', '535 5.7.8 Invalid credentials', 'failed', 'channel_unavailable'],
  ['recipient', null, 'transient', 'provider_unreachable'],
  ['recipient', '450 4.7.1 Rate limit exceeded', 'transient', 'rate_limited'],
  ['recipient', '550 Requested action not taken', 'failed', 'recipient_unreachable'],
  ['recipient', '552 5.2.2 Storage exhausted', 'failed', 'mailbox_full'],
  ['data', '451 4.3.0 Queue error', 'transient', 'provider_unreachable'],
  ['data', '421 4.3.2 Shutting down', 'transient', 'provider_unreachable'],
  ['data', '552 5.3.4 Message too big', 'failed', 'attachment_too_large'],
  ['data', '554 Transaction failed', 'failed', 'provider_rejected'],
] as const)('classifies %s fault %s as %s, %s', async (stage, response, outcome, error) => {
  await updateMailbox(workspace.address, { smtpFault: { stage, response } });
  const email = await composeEmail(workspace.account, buildEmailDraft());

  expect(await submitEmail(workspace.account, email)).toMatchObject({ outcome, error });
});
