import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { getTemplates } from '@/functions/src/core/collections';
import { refreshTemplates } from '@/functions/src/templates/syncTemplates';

import { routeMessage } from '../../support/backend/inbound';
import { retryReply } from '../../support/backend/replies';
import {
  listTemplates,
  reviewNewestTemplate,
  saveTestTemplate,
  TEMPLATE_REQUEST,
} from '../../support/backend/templates';
import {
  createWhatsappWorkspace,
  getWhatsappChannel,
  sendWhatsappReply,
} from '../../support/backend/whatsapp';

const POSITIONAL_BODY = { type: 'BODY', text: 'Order {{2}} is ready for you, {{1}}. See you!' };

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

async function sendTemplate(parameters: Record<string, string>) {
  await routeMessage(workspace);
  const [{ id, name }] = await listTemplates(workspace);
  return sendWhatsappReply(workspace, { template: { id, name, parameters } });
}

describe('a submitted template', () => {
  beforeEach(() => saveTestTemplate(workspace));

  it('keeps the explanation of its rejection through the next poll', async () => {
    const explanation = 'The text reads like an advertisement.';

    await reviewNewestTemplate(workspace, {
      event: 'REJECTED',
      reason: 'PROMOTIONAL',
      explanation,
    });
    await refreshTemplates(workspace.id);

    expect(await listTemplates(workspace)).toMatchObject([
      { approval: 'rejected', rejectionReason: explanation },
    ]);
  });

  it('is approved by the poll when the webhook is lost', async () => {
    await reviewNewestTemplate(workspace, { event: 'APPROVED', sendsWebhook: false });

    await refreshTemplates(workspace.id);

    expect(await listTemplates(workspace)).toMatchObject([{ approval: 'approved' }]);
  });

  it('is not written by a poll that finds no change', async () => {
    const reference = getTemplates(workspace.id).doc(TEMPLATE_REQUEST.templateId);
    const { updateTime } = await reference.get();

    await refreshTemplates(workspace.id);

    expect((await reference.get()).updateTime).toEqual(updateTime);
  });

  it('becomes a draft with its text when it is deleted in WhatsApp Manager', async () => {
    await reviewNewestTemplate(workspace, { event: 'DELETED' });

    expect(await listTemplates(workspace)).toMatchObject([
      { approval: 'draft', body: TEMPLATE_REQUEST.body },
    ]);
  });

  it('shows its edited text when a send that failed before the edit is retried', async () => {
    const failedMessage = await sendTemplate({ first_name: 'Mara', order_number: '10517' });
    await reviewNewestTemplate(workspace, { event: 'REJECTED' });
    await saveTestTemplate(workspace, { body: 'Hello {{first_name}}, we got it.' });
    await reviewNewestTemplate(workspace, { event: 'APPROVED' });

    const message = await retryReply(workspace, failedMessage);

    expect(message).toMatchObject({ status: 'sent', body: 'Hello Mara, we got it.' });
  });

  it('stops being sendable when a send shows that WhatsApp has paused it', async () => {
    await reviewNewestTemplate(workspace, { event: 'APPROVED' });
    await reviewNewestTemplate(workspace, { event: 'PAUSED', sendsWebhook: false });

    const message = await sendTemplate({ first_name: 'Mara', order_number: '10517' });

    expect(message).toMatchObject({ status: 'failed', error: 'template_unavailable' });
    expect(await listTemplates(workspace)).toMatchObject([
      { approval: 'rejected', rejectionReason: 'PAUSED' },
    ]);
  });
});

describe('an imported template', () => {
  function addProviderTemplate(name: string, ...otherComponents) {
    const components = [POSITIONAL_BODY, ...otherComponents];
    return whatsappSimulator.addTemplate(workspace.account, {
      name,
      components,
      parameter_format: 'POSITIONAL',
    });
  }

  async function importTemplate(...otherComponents) {
    await addProviderTemplate('pickup', ...otherComponents);
    await refreshTemplates(workspace.id);
    return (await listTemplates(workspace))[0];
  }

  it('is sent with its positional parameters in numeric order', async () => {
    await importTemplate();

    await sendTemplate({ 1: 'Mara', 2: '10517' });

    expect(await whatsappSimulator.listSentMessages(workspace.account)).toMatchObject([
      { text: 'Order 10517 is ready for you, Mara. See you!' },
    ]);
  });

  it.each([
    [true, { type: 'HEADER', format: 'TEXT', text: 'Order {{1}}' }],
    [true, { type: 'HEADER', format: 'IMAGE' }],
    [true, { type: 'BUTTONS', buttons: [{ type: 'URL', url: 'https://shop.example/{{1}}' }] }],
    [false, { type: 'HEADER', format: 'TEXT', text: 'Your order' }],
    [false, { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'Thanks' }] }],
  ])('has hasUnsupportedParameters %s with %j', async (hasUnsupportedParameters, component) => {
    expect(await importTemplate(component)).toMatchObject({ hasUnsupportedParameters });
  });

  it('keeps its footer when its body is edited', async () => {
    const footer = { type: 'FOOTER', text: 'Nordlicht Shoes' };
    const { id } = await importTemplate(footer);
    const body = 'Hello {{1}}, you can collect order {{2}} today.';

    await saveTestTemplate(workspace, { templateId: id, body });

    expect(await whatsappSimulator.listTemplates(workspace.account)).toMatchObject([
      { components: [{ text: body }, footer] },
    ]);
  });

  it('disappears when it is deleted in WhatsApp Manager', async () => {
    await importTemplate();

    await reviewNewestTemplate(workspace, { event: 'DELETED' });

    expect(await listTemplates(workspace)).toEqual([]);
  });

  it('is stored once, from any page of the list, when two syncs overlap', async () => {
    await Promise.all(Array.from({ length: 30 }, (_, index) => addProviderTemplate(`t_${index}`)));

    await Promise.all([refreshTemplates(workspace.id), refreshTemplates(workspace.id)]);

    expect(await listTemplates(workspace)).toHaveLength(30);
  });
});

it('puts the channel in error when a poll finds the token expired', async () => {
  await whatsappSimulator.updateAccount(workspace.account, { isTokenValid: false });

  await refreshTemplates(workspace.id);

  expect(await getWhatsappChannel(workspace)).toMatchObject({
    lastError: 'whatsapp_token_invalid',
  });
});
