import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  assignConversationContract,
  changeConversationStatusContract,
} from '@/domain/callables/conversations';
import { sendMessageContract } from '@/domain/callables/messages';
import { AppError } from '@/domain/errors';
import { addOutboxItem } from '@/services/cache/outbox';

import { putConversation, putMessage } from '../../support/fakes/testConversations';
import { createTestShop } from '../../support/fakes/testShop';
import { buildOutboxMessage, buildTestContact } from '../../support/records';
import { setWindowWidth } from '../../support/screens/conversation';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

let shop;

beforeEach(() => {
  shop = createTestShop();
  setWindowWidth(390);
});

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function runRowAction(actionName: string) {
  fireEvent(await findRow(/^Mara Keller/), 'accessibilityAction', { nativeEvent: { actionName } });
}

function renderTwoConversations() {
  putConversation(shop);
  putConversation(shop, {
    contact: { id: 'paul', name: 'Paul Dietrich' },
    conversation: { assigneeId: 'jonas' },
  });
  return renderApp(shop.services);
}

describe('without cached conversations', () => {
  it('tells an agent of an empty workspace to ask an admin', async () => {
    for (const type of ['whatsapp', 'email', 'phone']) {
      shop.patchDocument(`channels/${type}`, { state: 'not_connected' });
    }

    renderApp(shop.services);

    expect(await screen.findByText(/^Ask an admin to connect/)).toBeVisible();
  });

  it('shows a skeleton until the first page arrives', async () => {
    shop.services.documents.fetchPage = () => new Promise(() => undefined);

    renderApp(shop.services);

    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads again on Retry after an error', async () => {
    shop.services.documents.requestError = new AppError('permission_denied', 'Refused');
    renderTwoConversations();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    shop.services.documents.requestError = null;

    fireEvent.press(retryButton);

    expect(await findRow(/^Mara Keller/)).toBeVisible();
  });
});

describe('the list', () => {
  it('updates a row when a message arrives', async () => {
    renderTwoConversations();
    await findRow(/^Mara Keller, 1 unread/);

    await act(async () => putMessage(shop, { channel: 'email', body: 'Any news?' }));

    expect(
      await findRow(/^Mara Keller, 2 unread, E-mail, Any news\?.*Waiting for a reply, Unassigned/),
    ).toBeVisible();
  });

  it('says how long a customer has waited once the message is read', async () => {
    putConversation(shop, { messages: [{ createdAt: Date.now() - 2.5 * 3_600_000 }] });
    shop.patchDocument('conversations/mara_1', { unreadCount: 0 });

    renderApp(shop.services);

    expect(await screen.findByText('2 h')).toBeVisible();
  });

  it('warns when an unanswered WhatsApp window is about to end', async () => {
    putConversation(shop, { messages: [{ createdAt: Date.now() - 22.5 * 3_600_000 }] });

    renderApp(shop.services);

    expect(await screen.findByText('1 h left')).toBeVisible();
  });

  it('has a row for a new conversation whose first message was refused', async () => {
    shop.putDocument('contacts', buildTestContact());
    shop.services.functions.setHandler(sendMessageContract, () =>
      Promise.reject(new AppError('send_refused', 'Refused')),
    );
    renderApp(shop.services);
    await screen.findByText(/^No conversations yet/);

    await act(() =>
      shop.services.cache.write(['outbox'], (database) =>
        addOutboxItem(database, buildOutboxMessage()),
      ),
    );

    expect(await findRow(/^Mara Keller, A reply was not sent/)).toBeVisible();
  });

  it('fetches the contact of a row that paging has not reached', async () => {
    const { documents } = shop.services;
    const listDocuments = documents.list.bind(documents);
    documents.list = (source) => (source.path.endsWith('/contacts') ? [] : listDocuments(source));

    renderTwoConversations();

    expect(await findRow(/^Mara Keller/)).toBeVisible();
  });

  it('shows only own conversations under Mine', async () => {
    renderTwoConversations();

    await pressElement('tab', 'Mine, 1');

    await waitFor(() => expect(screen.queryByText('Mara Keller')).toBeNull());
    expect(screen.getByText('Paul Dietrich')).toBeVisible();
  });

  it('has its own text for an empty filter', async () => {
    renderTwoConversations();

    await pressElement('radio', 'Pending');

    expect(await screen.findByText('No pending conversations')).toBeVisible();
  });

  it('has its own text for an empty search', async () => {
    renderTwoConversations();

    await fillField('Search name, phone or e-mail', 'nobody');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('opens 20 cached rows under one banner on a cold start offline', async () => {
    for (let index = 0; index < 20; index += 1) {
      putConversation(shop, {
        contact: { id: `contact-${index}`, name: `Customer ${index}` },
        messages: [{ createdAt: 100 - index }],
      });
    }
    const firstStart = renderApp(shop.services);
    await findRow(/^Customer 0/);
    firstStart.unmount();
    shop.services.connectivity.setOnline(false);

    renderApp(shop.services);

    expect(await findRow(/^Customer 0/)).toBeVisible();
    expect(screen.getByRole('tab', { name: 'All, 20' })).toBeVisible();
    expect(screen.getAllByText('No connection')).toHaveLength(1);
  });
});

describe('row actions', () => {
  it('removes a closed row before the server answers', async () => {
    shop.services.functions.setHandler(
      changeConversationStatusContract,
      () => new Promise(() => undefined),
    );
    renderTwoConversations();

    await runRowAction('close');

    await waitFor(() => expect(screen.queryByText('Mara Keller')).toBeNull());
  });

  it('reopens a closed conversation on Undo', async () => {
    renderTwoConversations();
    await runRowAction('close');

    await pressButton('Undo');

    expect(shop.services.functions.listRequests(changeConversationStatusContract)).toMatchObject([
      { status: 'closed' },
      { status: 'open' },
    ]);
  });

  it('rolls back and names the colleague who took the conversation first', async () => {
    const refusal = new AppError('assignee_changed', 'Taken', { name: 'Sofia Marino' });
    shop.services.functions.setHandler(assignConversationContract, () => Promise.reject(refusal));
    renderTwoConversations();

    await runRowAction('take');

    expect(await screen.findByText('Sofia Marino has just taken this conversation.')).toBeVisible();
    expect(await findRow(/^Mara Keller.*Unassigned$/)).toBeVisible();
  });

  it('says why nothing changes offline', async () => {
    renderTwoConversations();
    await findRow(/^Mara Keller/);
    await act(async () => shop.services.connectivity.setOnline(false));

    await runRowAction('close');

    expect(await screen.findByText(/once you are back online/)).toBeVisible();
  });
});

describe('on a tablet', () => {
  beforeEach(async () => {
    setWindowWidth(1024);
    renderTwoConversations();
    await screen.findByText('Select a conversation');
    await pressButton(/^Mara Keller/);
    await fillField('Reply', 'For Mara');
  });

  it('keeps each draft with its own conversation', async () => {
    await pressButton(/^Paul Dietrich/);
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('');

    await pressButton(/^Mara Keller/);
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('For Mara');
  });

  it('shows a contact beside the contact list', async () => {
    await pressElement('tab', 'Contacts');
    await screen.findByText('Select a contact');

    await pressButton(/^Paul Dietrich/);

    expect(await screen.findByText('Reach Paul')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Paul Dietrich/, selected: true })).toBeVisible();
  });

  it('returns to the selected conversation from another tab', async () => {
    await pressElement('tab', 'Settings');
    await waitFor(() => expect(screen.queryByLabelText('Reply')).toBeNull());

    await pressElement('tab', /^Inbox/);

    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('For Mara');
  });

  it('keeps the selection and the draft through a rotation and back', async () => {
    await act(async () => setWindowWidth(744));
    await screen.findByRole('button', { name: 'Back' });

    await act(async () => setWindowWidth(1024));

    expect(
      await screen.findByRole('button', { name: /^Mara Keller/, selected: true }),
    ).toBeVisible();
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('For Mara');
  });
});
