import { listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { inviteAgent } from '@/functions/src/team';

import { callFunction } from '../../support/backend/callables';
import { createEmailWorkspace, deleteTestMailboxes } from '../../support/backend/email';
import { createTestWorkspace } from '../../support/backend/workspaces';

afterEach(deleteTestMailboxes);

const REQUEST = { email: 'lena@example.test', role: 'agent' };

it("mails the code and link through the e-mail channel, in the workspace's language", async () => {
  const workspace = await createEmailWorkspace({ name: 'Shop {{code}}', defaultLocale: 'de' });

  const { code, wasEmailed } = await callFunction(inviteAgent, workspace.admin, REQUEST);

  expect(wasEmailed).toBe(true);
  expect(await listSentMails(workspace.address)).toMatchObject([
    {
      subject: 'Einladung zu Shop {{code}} in Tresen',
      text: expect.stringContaining(`tresen://join/${code}`),
      source: expect.stringContaining('To: lena@example.test'),
    },
  ]);
});

it('returns the text to share when no e-mail channel is connected', async () => {
  const { admin } = await createTestWorkspace();

  const { code, text, wasEmailed } = await callFunction(inviteAgent, admin, REQUEST);

  expect(wasEmailed).toBe(false);
  expect(text).toContain(`Join with this invite code: ${code}`);
});
