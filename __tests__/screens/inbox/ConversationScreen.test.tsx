import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  assignConversationContract,
  changeConversationStatusContract,
  markConversationReadContract,
} from '@/domain/callables/conversations';
import { retryMessageContract } from '@/domain/callables/messages';
import { getWorkspacePath } from '@/domain/paths';
import { createMessagePreview } from '@/domain/rules/conversationSummary';

import { putMessage } from '../../support/fakes/testConversations';
import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { buildTestMessage } from '../../support/records';
import { openTestConversation } from '../../support/screens/conversation';
import { pressButton, pressElement } from '../../support/screens/renderApp';

function openWithFailedReply(error) {
  return openTestConversation({
    messages: [
      { createdAt: 1000 },
      { direction: 'outbound', body: 'It ships today', status: 'failed', error },
    ],
  });
}

describe('read state', () => {
  it('marks the conversation read up to the entry that it shows', async () => {
    const { services, messages } = await openTestConversation();

    await waitFor(() =>
      expect(services.functions.listRequests(markConversationReadContract)).toEqual([
        { conversationId: 'mara_1', lastSeenEntryId: messages[0].id },
      ]),
    );
  });

  it('leaves it unread while the app is in the background', async () => {
    AppState.currentState = 'background';

    const { services } = await openTestConversation();

    await screen.findByLabelText('Timeline');
    expect(services.functions.listRequests(markConversationReadContract)).toEqual([]);
  });
});

describe('header', () => {
  it('returns to the inbox after closing', async () => {
    const { services } = await openTestConversation();

    await pressButton('Close conversation');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
    expect(services.functions.listRequests(changeConversationStatusContract)).toMatchObject([
      { status: 'closed' },
    ]);
  });

  it('refuses to close while an announced message has not reached the timeline', async () => {
    const shop = await openTestConversation();
    const lastEntry = createMessagePreview(buildTestMessage());
    await act(async () =>
      shop.patchDocument('conversations/mara_1', {
        lastEntry,
        lastUnreadEntryId: lastEntry.id,
        assigneeId: 'sofia',
      }),
    );
    await screen.findByRole('button', { name: 'Assignee: Sofia' });

    await pressButton('Close conversation');

    expect(screen.getByText(/A new message has just arrived/)).toBeVisible();
    expect(shop.services.functions.listRequests(changeConversationStatusContract)).toEqual([]);
  });

  it('assigns a colleague', async () => {
    const { services } = await openTestConversation();

    await pressButton('Assignee: Unassigned');
    await pressElement('radio', 'Sofia Marino');

    expect(services.functions.listRequests(assignConversationContract)).toMatchObject([
      { assigneeId: 'sofia', expectedAssigneeId: null },
    ]);
  });
});

describe('timeline', () => {
  it.each([
    [
      {
        content: {
          type: 'location',
          latitude: 53.5,
          longitude: 10,
          name: 'Packstation 142',
          address: null,
        },
      },
      'Packstation 142',
    ],
    [
      {
        content: {
          type: 'contact_card',
          cards: [{ name: 'Paul', phones: ['+49 151 8'], emails: [] }],
        },
      },
      '+49 151 8',
    ],
    [
      { content: { type: 'notice', noticeType: 'unsupported' } },
      /does not pass on this kind of message/,
    ],
    [{ quotedMessage: { id: null, snippet: 'Which size?' } }, 'Which size?'],
    [{ reaction: { emoji: '👍', createdAt: 1 } }, '👍'],
    [{ isAutoReply: true }, 'Automatic reply'],
  ])('shows a message with %j', async (fields, expectedText) => {
    await openTestConversation({ messages: [fields] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('has the quoted part of an e-mail one tap away', async () => {
    await openTestConversation({
      messages: [{ channel: 'email', body: 'Thanks!\n> Earlier text', quoteStartIndex: 8 }],
    });

    await pressButton('Show quoted text');

    expect(await screen.findByText(/Earlier text/)).toBeOnTheScreen();
  });

  it('copies a message on a long press', async () => {
    await openTestConversation();

    await userEvent.longPress(await screen.findByText('Where is my order?'), { duration: 600 });

    expect(await screen.findByText('Copied')).toBeVisible();
  });

  it('says that an uncached conversation needs a connection', async () => {
    const shop = createTestShop();
    const { documents, connectivity } = shop.services;
    const fetchPage = documents.fetchPage.bind(documents);
    documents.fetchPage = (source, request) =>
      source.path.includes('mara_1') ? new Promise(() => undefined) : fetchPage(source, request);
    await openTestConversation({}, shop);

    await act(async () => connectivity.setOnline(false));

    expect(await screen.findByText(/not on your device yet/)).toBeVisible();
  });

  it('says so when a colleague deletes the contact', async () => {
    const shop = await openTestConversation();

    await act(async () => shop.patchDocument('contacts/mara', { deletedAt: Date.now() }));

    expect(await screen.findByText('This contact was deleted')).toBeVisible();
  });
});

describe('a failed reply', () => {
  it('is sent again under the same id on Retry', async () => {
    const { services, messages } = await openWithFailedReply('provider_unreachable');
    services.functions.setHandler(retryMessageContract, () => ({ message: messages[1] }));
    await screen.findByText('Not sent: WhatsApp was unreachable');

    await pressButton('Retry');

    expect(services.functions.listRequests(retryMessageContract)).toMatchObject([
      { messageId: messages[1].id, failedAttemptNumber: 1 },
    ]);
  });

  it('asks before a retry that could double it', async () => {
    await openWithFailedReply('delivery_unconfirmed');

    await pressButton('Retry');

    expect(screen.getByText(/gets this message twice/)).toBeVisible();
  });

  it('offers Retry again once the customer has reopened the window', async () => {
    const shop = await openWithFailedReply('window_closed');

    await act(async () => putMessage(shop));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('can go by e-mail once the WhatsApp window has ended', async () => {
    await openWithFailedReply('window_closed');

    await pressButton('Send as e-mail');

    expect(screen.getByRole('button', { name: 'Reply channel: E-mail' })).toBeVisible();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('It ships today');
  });
});

it("shows a colleague's presence until it expires", async () => {
  const { services } = await openTestConversation();
  const presencePath = getWorkspacePath(WORKSPACE_ID, 'presence', 'sofia');
  await act(async () => services.documents.put(presencePath, { conversationId: 'mara_1' }));
  await screen.findByText('Sofia is replying');

  await act(async () =>
    services.documents.put(presencePath, { conversationId: 'mara_1' }, Date.now() - 19_800),
  );

  await waitFor(() => expect(screen.queryByText('Sofia is replying')).toBeNull());
});
