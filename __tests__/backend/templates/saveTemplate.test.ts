import { connectWhatsappChannel } from '@/dev/seed/connectWhatsappChannel';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { deleteTemplate, saveTemplate } from '@/functions/src/templates';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import {
  listTemplates,
  reviewNewestTemplate,
  saveTestTemplate,
  TEMPLATE_REQUEST,
} from '../../support/backend/templates';
import { createWhatsappWorkspace } from '../../support/backend/whatsapp';
import { createTestWorkspace } from '../../support/backend/workspaces';

const { templateId } = TEMPLATE_REQUEST;
const EDITED_BODY = 'Hello {{first_name}}, we have refunded your order.';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

function listProviderTemplates() {
  return whatsappSimulator.listTemplates(workspace.account);
}

describe('a new template', () => {
  it('is submitted to WhatsApp, and is pending whatever approval the request names', async () => {
    await callFunction(saveTemplate, workspace.admin, {
      ...TEMPLATE_REQUEST,
      approval: 'approved',
    });

    expect(await listTemplates(workspace)).toMatchObject([{ id: templateId, approval: 'pending' }]);
    expect(await listProviderTemplates()).toMatchObject([
      {
        name: expect.stringMatching(/^ruckgabe_bestatigt_/),
        components: [{ text: TEMPLATE_REQUEST.body }],
      },
    ]);
  });

  it('is not submitted for e-mail, and need not follow the rules of WhatsApp', async () => {
    await saveTestTemplate(workspace, { channel: 'email', body: 'Dear {{ First Name }}' });

    expect(await listTemplates(workspace)).toMatchObject([{ body: 'Dear {{first_name}}' }]);
    expect(await listProviderTemplates()).toEqual([]);
  });

  it('stays a draft without the channel, and is submitted by a save after connecting', async () => {
    const newWorkspace = await createTestWorkspace();

    await saveTestTemplate(newWorkspace);
    expect(await listTemplates(newWorkspace)).toMatchObject([{ approval: 'draft' }]);

    await connectWhatsappChannel(newWorkspace.id);
    await saveTestTemplate(newWorkspace);
    expect(await listTemplates(newWorkspace)).toMatchObject([{ approval: 'pending' }]);
  });

  it('is refused when it breaks a rule of WhatsApp', async () => {
    await expect(
      saveTestTemplate(workspace, { body: 'Thank you, {{first_name}}' }),
    ).rejects.toMatchObject(buildRefusal('template_placeholder_at_edge'));
  });

  it('is refused with the name of another, in any case', async () => {
    await saveTestTemplate(workspace, { name: 'Shipped' });

    await expect(
      saveTestTemplate(workspace, { templateId: 'other', name: ' SHIPPED ' }),
    ).rejects.toMatchObject(buildRefusal('template_name_taken'));
  });

  it('is not stored when WhatsApp refuses it', async () => {
    await whatsappSimulator.injectFault(workspace.account, {
      endpoint: 'templates',
      errorCode: 100,
    });

    await expect(saveTestTemplate(workspace)).rejects.toMatchObject(
      buildRefusal('template_refused'),
    );
    expect(await listTemplates(workspace)).toEqual([]);
  });

  it('is submitted once when the response is lost and the admin saves again', async () => {
    await whatsappSimulator.injectFault(workspace.account, {
      endpoint: 'templates',
      dropResponse: true,
    });
    await expect(saveTestTemplate(workspace)).rejects.toMatchObject(
      buildRefusal('whatsapp_unreachable'),
    );

    await saveTestTemplate(workspace);

    expect(await listTemplates(workspace)).toMatchObject([{ id: templateId, approval: 'pending' }]);
    expect(await listProviderTemplates()).toHaveLength(1);
  });
});

describe('a submitted template', () => {
  beforeEach(() => saveTestTemplate(workspace));

  it('refuses a new body during its review', async () => {
    await expect(saveTestTemplate(workspace, { body: EDITED_BODY })).rejects.toMatchObject(
      buildRefusal('template_locked'),
    );
  });

  it('is reviewed again when its approved body is edited', async () => {
    await reviewNewestTemplate(workspace, { event: 'APPROVED' });

    await saveTestTemplate(workspace, { body: EDITED_BODY });

    expect(await listTemplates(workspace)).toMatchObject([
      { approval: 'pending', body: EDITED_BODY },
    ]);
    expect(await listProviderTemplates()).toMatchObject([{ components: [{ text: EDITED_BODY }] }]);
  });

  it('stays approved when it is renamed', async () => {
    await reviewNewestTemplate(workspace, { event: 'APPROVED' });

    await saveTestTemplate(workspace, { name: 'Return' });

    expect(await listTemplates(workspace)).toMatchObject([
      { name: 'Return', approval: 'approved' },
    ]);
  });

  it('is deleted from the account too', async () => {
    await callFunction(deleteTemplate, workspace.admin, { templateId });

    expect(await listProviderTemplates()).toEqual([]);
  });

  it('releases its name at once when it is deleted after its approval', async () => {
    await reviewNewestTemplate(workspace, { event: 'APPROVED' });
    await callFunction(deleteTemplate, workspace.admin, { templateId });

    await saveTestTemplate(workspace, { templateId: 'second' });

    expect(await listTemplates(workspace)).toMatchObject([{ id: 'second' }]);
  });

  it('is kept when WhatsApp cannot be reached for its deletion', async () => {
    await whatsappSimulator.injectFault(workspace.account, { endpoint: 'templates', errorCode: 2 });

    await expect(
      callFunction(deleteTemplate, workspace.admin, { templateId }),
    ).rejects.toMatchObject(buildRefusal('whatsapp_unreachable'));
    expect(await listTemplates(workspace)).toHaveLength(1);
  });
});
