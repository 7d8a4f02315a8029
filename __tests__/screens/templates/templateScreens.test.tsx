import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTemplate } from '@/dev/seed/builders';
import { deleteTemplateContract, saveTemplateContract } from '@/domain/callables/templates';
import { AppError } from '@/domain/errors';
import type { Template } from '@/domain/models/template';

import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const VALID_BODY = 'Hi {{first_name}}, your order has shipped.';

async function openTemplates(...templates: Partial<Template>[]) {
  const shop = createTestShop({ agent: { role: 'admin' } });
  for (const fields of templates) {
    const defaults = { id: 'follow-up', workspaceId: WORKSPACE_ID, providerTemplateId: '1' };
    shop.putDocument('templates', buildTemplate({ ...defaults, ...fields }));
  }
  renderApp(shop.services);
  await pressElement('tab', 'Settings');
  await pressButton(/^Templates/);
  return shop;
}

async function fillNewTemplate(body: string) {
  await pressButton('New template');
  await fillField('Name', 'Shipped');
  await fillField('Text', body);
}

describe('the list', () => {
  it('finds a template by a word of its text, without diacritics', async () => {
    await openTemplates({}, { id: 'return', name: 'Return', body: 'Deine Rückgabe ist da.' });

    await fillField('Search templates', 'ruckgabe');

    expect(await screen.findByText('Return')).toBeVisible();
    expect(screen.queryByText('Follow-up')).toBeNull();
  });

  it('stays readable offline, where nothing can be created', async () => {
    const { services } = await openTemplates({});
    await screen.findByText('Approved');

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Follow-up')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New template' })).toBeDisabled();
  });
});

describe('a new template', () => {
  it('takes a placeholder at the cursor and previews it with an example', async () => {
    await openTemplates();
    await fillNewTemplate('Hi , it has shipped.');

    fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });
    await pressButton('Insert placeholder: First name');

    expect(await screen.findByText('Hi Mara, it has shipped.')).toBeVisible();
  });

  it('names the broken WhatsApp rule, which does not apply to e-mail', async () => {
    const { services } = await openTemplates();
    await fillNewTemplate('Thank you, {{first_name}}');

    await pressButton('Submit for review');
    expect(await screen.findByText(/no placeholder at the very start or end/)).toBeVisible();

    await pressElement('radio', 'E-mail');
    await pressButton('Save');
    await screen.findByText('Template saved');
    expect(services.functions.listRequests(saveTemplateContract)).toMatchObject([
      { name: 'Shipped', channel: 'email' },
    ]);
  });

  it('keeps its text and its id when the first save is refused', async () => {
    const { services } = await openTemplates();
    const handleSave = jest
      .fn()
      .mockRejectedValueOnce(new AppError('template_name_taken', 'Taken'));
    services.functions.setHandler(saveTemplateContract, handleSave);
    await fillNewTemplate(VALID_BODY);

    await pressButton('Submit for review');
    await screen.findByText('Another template has this name.');
    await fillField('Name', 'Dispatched');
    await pressButton('Submit for review');

    await screen.findByText('Submitted to WhatsApp');
    const [[firstRequest], [secondRequest]] = handleSave.mock.calls;
    expect(secondRequest).toEqual({ ...firstRequest, name: 'Dispatched', body: VALID_BODY });
  });

  it('is saved as a draft while WhatsApp is not connected', async () => {
    const shop = await openTemplates();
    act(() => shop.patchDocument('channels/whatsapp', { state: 'not_connected' }));

    await pressButton('Create a template');

    expect(await screen.findByRole('button', { name: 'Save draft' })).toBeVisible();
  });
});

describe('a stored template', () => {
  it('has no text field during its review, and shows the reason of a rejection', async () => {
    const shop = await openTemplates({ approval: 'pending' });
    await pressButton(/Follow-up/);
    await screen.findByText(/WhatsApp is reviewing this template/);
    expect(screen.queryByLabelText('Text')).toBeNull();

    act(() =>
      shop.patchDocument('templates/follow-up', {
        approval: 'rejected',
        rejectionReason: 'PROMOTIONAL',
      }),
    );

    expect(await screen.findByText(/reads like advertising/)).toBeVisible();
    expect(screen.getByLabelText('Text')).toBeVisible();
  });

  it('is deleted after a confirmation that mentions the WhatsApp account', async () => {
    const { services } = await openTemplates({});
    await pressButton(/Follow-up/);

    await pressButton('Delete template');
    await screen.findByText(/also deleted from your WhatsApp Business account/);
    await pressButton('Delete');

    await screen.findByText('Template deleted');
    expect(services.functions.listRequests(deleteTemplateContract)).toEqual([
      { templateId: 'follow-up' },
    ]);
  });
});
