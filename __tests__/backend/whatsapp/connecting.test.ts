import { postSignedBody } from '@/dev/simulators/whatsapp/webhooks';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { getChannelSecretReference } from '@/functions/src/channels/channelSecrets';
import { reportChannelError } from '@/functions/src/channels/channelState';
import { connectWhatsappChannel, getWhatsappWebhook } from '@/functions/src/channels/whatsapp';
import { findWhatsappCredentials } from '@/functions/src/channels/whatsapp/credentials';
import { getTemplates } from '@/functions/src/core/collections';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import { listDocuments, listMessages } from '../../support/backend/records';
import { getWhatsappChannel, receiveWhatsapp } from '../../support/backend/whatsapp';
import { createTestWorkspace } from '../../support/backend/workspaces';

let workspace;
let account;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  account = await whatsappSimulator.registerAccount();
});

function connectAccount(fields = {}) {
  return callFunction(connectWhatsappChannel, workspace.admin, { ...account, ...fields });
}

function getWebhook() {
  return callFunction(getWhatsappWebhook, workspace.admin, {});
}

async function verifyWebhook(fields = {}) {
  return whatsappSimulator.verifyWebhook(account, { ...(await getWebhook()), ...fields });
}

describe('a first connection', () => {
  it('is pending until the webhook is verified, and then receives messages', async () => {
    await connectAccount();
    expect(await getWhatsappChannel(workspace)).toMatchObject({
      state: 'pending',
      address: account.phoneNumber,
    });

    await verifyWebhook();
    await receiveWhatsapp({ ...workspace, account });

    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'connected' });
    expect(await listMessages(workspace)).toHaveLength(1);
  });

  it('stays pending after a verification with a wrong token', async () => {
    await connectAccount();

    expect(await verifyWebhook({ verifyToken: 'wrong' })).toEqual({ isVerified: false });
    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'pending' });
  });

  it('is also verified by a signed webhook', async () => {
    await connectAccount();

    await postSignedBody((await getWebhook()).callbackUrl, account.appSecret, '{}');

    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'connected' });
  });

  it('accepts values that were pasted with spaces, line breaks and direction marks', async () => {
    const { accountId, accessToken } = account;

    await connectAccount({
      accountId: ` \u202a${accountId}\u202c`,
      accessToken: `Bearer ${accessToken}\n`,
    });

    expect(await findWhatsappCredentials(workspace.id)).toMatchObject({ accountId, accessToken });
  });

  it('neither returns a secret nor stores it in plain text', async () => {
    const responses = [await connectAccount(), await getWebhook()];

    const secretDocument = await getChannelSecretReference(workspace.id, 'whatsapp').get();
    const ciphertext = secretDocument.get('ciphertext').toString();
    const visibleText = JSON.stringify([
      responses,
      await getWhatsappChannel(workspace),
      ciphertext,
    ]);
    expect(visibleText).not.toContain(account.accessToken);
    expect(visibleText).not.toContain(account.appSecret);
  });

  it('imports the templates that the account already has', async () => {
    const components = [{ type: 'BODY', text: 'Welcome!' }];
    await whatsappSimulator.addTemplate(account, { name: 'hello_world', components });

    await connectAccount();

    expect(await listDocuments(getTemplates(workspace.id))).toMatchObject([
      { name: 'Hello world', body: 'Welcome!', approval: 'approved' },
    ]);
  });

  it.each([
    ['invalid_request', { accessToken: '' }, {}],
    ['invalid_request', { phoneNumberId: '+49 30 0000100' }, {}],
    ['whatsapp_token_refused', { accessToken: 'EAAwrong' }, {}],
    ['whatsapp_app_secret_refused', { appSecret: 'wrong' }, {}],
    ['whatsapp_account_not_found', { accountId: '1' }, {}],
    ['whatsapp_number_not_found', { phoneNumberId: '1' }, {}],
    ['whatsapp_token_lacks_permission', {}, { permissions: ['whatsapp_business_messaging'] }],
    ['whatsapp_number_inactive', {}, { numberStatus: 'PENDING' }],
    ['whatsapp_sending_blocked', {}, { canSendMessage: 'BLOCKED' as const }],
  ])('is refused as %s for %j and the account %j', async (code, fields, settings) => {
    await whatsappSimulator.updateAccount(account, settings);

    await expect(connectAccount(fields)).rejects.toMatchObject(buildRefusal(code));
    expect(await findWhatsappCredentials(workspace.id)).toBeNull();
  });

  it('is refused as whatsapp_unreachable when WhatsApp is unavailable', async () => {
    await whatsappSimulator.injectFault(account, { endpoint: 'account', errorCode: 2 });

    await expect(connectAccount()).rejects.toMatchObject(buildRefusal('whatsapp_unreachable'));
  });
});

describe('an edit', () => {
  beforeEach(async () => {
    await connectAccount();
    await verifyWebhook();
  });

  it('keeps the credentials when the secrets are left blank', async () => {
    const credentials = await findWhatsappCredentials(workspace.id);

    await connectAccount({ accessToken: '', appSecret: '' });

    expect(await findWhatsappCredentials(workspace.id)).toEqual(credentials);
  });

  it('clears a channel error', async () => {
    await reportChannelError(workspace.id, 'whatsapp', 'whatsapp_payment_required');

    await connectAccount();

    expect(await getWhatsappChannel(workspace)).toMatchObject({
      state: 'connected',
      lastError: null,
    });
  });

  it('changes nothing when its test fails', async () => {
    await expect(connectAccount({ accessToken: 'EAAwrong' })).rejects.toMatchObject(
      buildRefusal('whatsapp_token_refused'),
    );

    expect(await findWhatsappCredentials(workspace.id)).toMatchObject({
      accessToken: account.accessToken,
    });
  });

  it('is pending again with another Meta app', async () => {
    await connectAccount(await whatsappSimulator.registerAccount());

    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'pending' });
  });
});
