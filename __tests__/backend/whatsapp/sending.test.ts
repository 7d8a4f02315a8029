import { randomBytes, randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import { createWhatsappTemplate } from '@/dev/seed/connectWhatsappChannel';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';

import { buildRefusal } from '../../support/backend/callables';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts, listMessages } from '../../support/backend/records';
import {
  createWhatsappWorkspace,
  receiveWhatsapp,
  sendWhatsappReply,
} from '../../support/backend/whatsapp';
import { CUSTOMER_NUMBER } from '../../support/customers';
import { CUSTOMER_USER_ID } from '../../support/whatsappItems';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

function listSentMessages() {
  return whatsappSimulator.listSentMessages(workspace.account);
}

async function uploadFile(fileName: string, mimeType: string, bytes = randomBytes(2000)) {
  const file = { id: randomUUID(), messageId: null, fileName, mimeType, bytes };
  return (await attachmentStore.saveFile(workspace.id, file)).id;
}

describe('text', () => {
  beforeEach(() => routeMessage(workspace));

  it('reaches the customer and becomes sent', async () => {
    const message = await sendWhatsappReply(workspace, { body: 'Grüße 👋' });

    expect(message.status).toBe('sent');
    expect(await listSentMessages()).toMatchObject([
      {
        customerAddress: CUSTOMER_NUMBER,
        text: 'Grüße 👋',
        providerMessageId: message.providerMessageId,
      },
    ]);
  });

  it('makes one message and one provider request when the app repeats a send', async () => {
    const messageId = randomUUID();

    await Promise.all([1, 2, 3].map(() => sendWhatsappReply(workspace, { messageId })));
    const replayedMessage = await sendWhatsappReply(workspace, { messageId });

    expect(replayedMessage.status).toBe('sent');
    expect(await listMessages(workspace)).toHaveLength(2);
    expect(await listSentMessages()).toHaveLength(1);
  });

  it('carries 4,096 characters', async () => {
    const message = await sendWhatsappReply(workspace, { body: 'ü'.repeat(4096) });

    expect(message.status).toBe('sent');
  });

  it.each([
    ['body_too_long', 'ü'.repeat(4097)],
    ['body_empty', ' \n '],
  ])('is refused as %s without being stored', async (sendError, body) => {
    await expect(sendWhatsappReply(workspace, { body })).rejects.toMatchObject(
      buildRefusal('send_refused', { sendError }),
    );
    expect(await listMessages(workspace)).toHaveLength(1);
  });
});

describe('recipient', () => {
  it('is the id that WhatsApp reported when that differs from the stored number', async () => {
    await routeMessage(workspace, { address: '+525500000001' });
    await receiveWhatsapp(workspace, { from: '5215500000001' });

    await sendWhatsappReply(workspace);

    expect(await listContacts(workspace)).toHaveLength(1);
    expect(await listSentMessages()).toMatchObject([{ payload: { to: '+5215500000001' } }]);
  });

  it('is the user id of a customer without a number', async () => {
    await receiveWhatsapp(workspace, { from: null, userId: CUSTOMER_USER_ID });

    await sendWhatsappReply(workspace);

    const [sentMessage] = await listSentMessages();
    expect(sentMessage?.payload.recipient).toBe(CUSTOMER_USER_ID);
    expect(sentMessage?.payload).not.toHaveProperty('to');
  });
});

describe('attachment', () => {
  beforeEach(() => routeMessage(workspace));

  it('reaches the customer byte for byte, with its name and caption', async () => {
    const bytes = randomBytes(2000);
    const attachmentId = await uploadFile('Rücksendung.pdf', 'application/pdf', bytes);

    await sendWhatsappReply(workspace, { body: 'Your label', attachmentIds: [attachmentId] });

    const [sentMessage] = await listSentMessages();
    const mediaId = String(sentMessage?.mediaId);
    const file = await whatsappSimulator.getFile(workspace.account, { mediaId });
    expect(sentMessage?.payload.document).toMatchObject({
      filename: 'Rücksendung.pdf',
      caption: 'Your label',
    });
    expect(file.base64).toBe(bytes.toString('base64'));
  });

  it('is uploaded again after a lost response, and sent once', async () => {
    const attachmentId = await uploadFile('hello.ogg', 'audio/ogg');
    await whatsappSimulator.injectFault(workspace.account, {
      endpoint: 'media',
      dropResponse: true,
    });

    await sendWhatsappReply(workspace, { body: '', attachmentIds: [attachmentId] });

    expect(await listSentMessages()).toMatchObject([{ type: 'audio' }]);
  });

  it('is refused before sending when WhatsApp does not accept its type', async () => {
    const attachmentIds = [await uploadFile('photos.zip', 'application/zip')];

    await expect(sendWhatsappReply(workspace, { attachmentIds })).rejects.toMatchObject(
      buildRefusal('send_refused', { sendError: 'attachment_rejected' }),
    );
  });

  it('fails the message when WhatsApp refuses the upload', async () => {
    const attachmentId = await uploadFile('label.pdf', 'application/pdf');
    await whatsappSimulator.injectFault(workspace.account, { endpoint: 'media', errorCode: 100 });

    const message = await sendWhatsappReply(workspace, { attachmentIds: [attachmentId] });

    expect(message).toMatchObject({ status: 'failed', error: 'attachment_rejected' });
  });

  it('is refused beside a template, which cannot carry it', async () => {
    const { id, name } = await createWhatsappTemplate(workspace.id, workspace.account);
    const attachmentIds = [await uploadFile('label.pdf', 'application/pdf')];
    const template = { id, name, parameters: { first_name: 'Mara' } };

    await expect(sendWhatsappReply(workspace, { template, attachmentIds })).rejects.toMatchObject(
      buildRefusal('send_refused', { sendError: 'attachment_rejected' }),
    );
  });
});

describe('template', () => {
  beforeEach(() => routeMessage(workspace, { sentAt: subHours(Date.now(), 25).getTime() }));

  async function sendTemplate(fields, parameters) {
    const { id, name } = await createWhatsappTemplate(workspace.id, workspace.account, fields);
    return sendWhatsappReply(workspace, { template: { id, name, parameters } });
  }

  it('is sent outside the window, with each value on one line', async () => {
    const body = 'Hi {{first_name}}, order {{order_number}} is ready, {{first_name}}. Thanks!';

    const message = await sendTemplate({ body }, { first_name: 'Mara', order_number: '10\n517' });

    const expectedText = 'Hi Mara, order 10 517 is ready, Mara. Thanks!';
    expect(message).toMatchObject({ status: 'sent', body: expectedText });
    expect(await listSentMessages()).toMatchObject([{ type: 'template', text: expectedText }]);
  });

  it.each([
    ['template_unavailable', { approval: 'pending' }, { first_name: 'Mara' }],
    ['template_parameters_invalid', {}, { first_name: ' ' }],
  ])('fails as %s without a provider request', async (error, fields, parameters) => {
    expect(await sendTemplate(fields, parameters)).toMatchObject({ status: 'failed', error });
    expect(await listSentMessages()).toEqual([]);
  });
});
