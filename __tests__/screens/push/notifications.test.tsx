import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteDeviceTokenContract } from '@/domain/callables/push';
import { getDeviceTokensPath, type PushMessage } from '@/domain/models/push';
import { getAgentPath } from '@/domain/paths';
import { signOut } from '@/services/session/signOut';

import { putConversation, putMessage } from '../../support/fakes/testConversations';
import { createTestShop, type TestShop } from '../../support/fakes/testShop';
import { openTestConversation, setWindowWidth } from '../../support/screens/conversation';
import { pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const MARA_PUSH: PushMessage = {
  type: 'message',
  agentId: 'jonas',
  contactId: 'mara',
  conversationId: 'mara_1',
};
const PAUL_PUSH: PushMessage = { ...MARA_PUSH, contactId: 'paul', conversationId: 'paul_1' };

function listTokenDocuments({ services }: TestShop) {
  return services.documents.list({ path: getDeviceTokensPath('jonas') });
}

async function openInbox(shop = createTestShop()) {
  putConversation(shop);
  renderApp(shop.services);
  await screen.findByRole('button', { name: /^Mara Keller/ });
  return shop;
}

beforeEach(() => setWindowWidth(390));

describe('registration', () => {
  it('stores the token of the device, and its replacement', async () => {
    const shop = await openInbox();
    const { push } = shop.services;
    expect(listTokenDocuments(shop)).toMatchObject([{ data: push.device }]);

    act(() => push.refreshToken());

    await waitFor(() => expect(listTokenDocuments(shop).at(-1)?.data).toEqual(push.device));
  });

  it('does not register for an agent who turned notifications off', async () => {
    const shop = await openInbox(createTestShop({ agent: { pushEnabled: false } }));

    expect(shop.services.push.device).toBeNull();
  });

  it('signs out without waiting for the deletion of the token', async () => {
    const shop = await openInbox();
    const { functions } = shop.services;
    functions.setHandler(deleteDeviceTokenContract, () => new Promise(jest.fn()));

    await act(() => signOut(shop.services));

    const [{ id: tokenId }] = listTokenDocuments(shop);
    expect(functions.listRequests(deleteDeviceTokenContract)).toEqual([{ tokenId }]);
  });

  it('unregisters the device on an offline sign-out', async () => {
    const { services } = await openInbox();
    act(() => services.connectivity.setOnline(false));

    await act(() => signOut(services));

    expect(services.push.device).toBeNull();
  });

  it('unregisters the device of a removed agent', async () => {
    const { services } = await openInbox();

    act(() => services.documents.patch(getAgentPath('jonas'), { active: false }));

    await waitFor(() => expect(services.push.device).toBeNull());
  });

  it('links to the system settings while the permission is denied', async () => {
    const shop = createTestShop();
    shop.services.push.hasPermission = false;

    renderApp(shop.services);
    await pressElement('tab', 'Settings');

    expect(await screen.findByRole('button', { name: 'Open device settings' })).toBeVisible();
  });
});

describe('a tap', () => {
  it('opens the conversation with the message that arrived in the background', async () => {
    const shop = await openInbox();

    act(() => {
      putMessage(shop, { body: 'Are you there?' });
      shop.services.push.emitTap(MARA_PUSH);
    });

    expect(await screen.findByLabelText('Reply')).toBeVisible();
    expect(await screen.findByText('Are you there?')).toBeVisible();
  });

  it.each([390, 1024])(
    'opens a conversation that is not cached from a cold start at width %d',
    async (width) => {
      const shop = createTestShop();
      setWindowWidth(width);
      putConversation(shop);
      shop.services.push.emitTap(MARA_PUSH);

      renderApp(shop.services);

      expect(await screen.findByPlaceholderText('Reply to Mara')).toBeVisible();
    },
  );

  it("ignores another agent's notification", async () => {
    const { services } = await openInbox();

    await act(async () => services.push.emitTap({ ...MARA_PUSH, agentId: 'sofia' }));

    expect(screen.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  });
});

describe('in the foreground', () => {
  it.each([390, 1024])(
    'shows no banner for the conversation on screen at width %d',
    async (width) => {
      setWindowWidth(width);
      const { services } = await openTestConversation();

      services.push.emitMessage(MARA_PUSH);
      services.push.emitMessage(PAUL_PUSH);

      expect(services.push.shownMessages).toEqual([PAUL_PUSH]);
    },
  );

  it('shows a banner again after the agent left the conversation', async () => {
    const { services } = await openTestConversation();
    await pressButton('Back');

    services.push.emitMessage(MARA_PUSH);

    expect(services.push.shownMessages).toEqual([MARA_PUSH]);
  });

  it('dismisses the notification of a conversation that the agent opens', async () => {
    const { services } = await openInbox();
    services.push.emitMessage(MARA_PUSH);
    services.push.emitMessage(PAUL_PUSH);

    await pressButton(/^Mara Keller/);
    await screen.findByLabelText('Reply');

    expect(services.push.shownMessages).toEqual([PAUL_PUSH]);
  });
});
