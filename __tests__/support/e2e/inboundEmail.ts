import { expect } from '@playwright/test';

import { runScheduledJob } from '@/dev/backend/scheduledJobs';
import { deliverMail, type CustomerMail } from '@/dev/simulators/mail/mailSimulatorClient';

import { listMessages } from '../backend/records';
import { CUSTOMER_EMAIL } from '../customers';

/** Delivers a mail from the customer, runs the scheduled poll until it is stored, and returns its Message-ID. */
export async function receiveEmail(
  workspace: { id: string; address: string },
  mail: Partial<CustomerMail> = {},
) {
  const defaults = { from: CUSTOMER_EMAIL, subject: 'Order 10517', text: 'Where is my order?' };
  const providerMessageId = await deliverMail(workspace.address, { ...defaults, ...mail });
  // A poll skips the mailbox while another test's poll holds its lease.
  await expect(async () => {
    await runScheduledJob('pollMailboxes');
    expect(await listMessages(workspace)).toContainEqual(
      expect.objectContaining({ providerMessageId }),
    );
  }).toPass();
  return providerMessageId;
}
