import { expect } from '@playwright/test';

import { runScheduledJob } from '@/dev/backend/scheduledJobs';
import type { CustomerMail } from '@/dev/simulators/mail/mailSimulatorClient';

import { deliverCustomerMail } from '../backend/email';
import { listMessages } from '../backend/records';

/** Delivers a mail from the customer, runs the scheduled poll until it is stored, and returns its Message-ID. */
export async function receiveEmail(
  workspace: { id: string; address: string },
  mail: Partial<CustomerMail> = {},
) {
  const providerMessageId = await deliverCustomerMail(workspace, mail);
  // A poll skips the mailbox while another test's poll holds its lease.
  await expect(async () => {
    await runScheduledJob('pollMailboxes');
    expect(await listMessages(workspace)).toContainEqual(
      expect.objectContaining({ providerMessageId }),
    );
  }).toPass();
  return providerMessageId;
}
