import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeSubscriptionState } from '@/dev/fakes/FakeSubscriptionState';
import { deleteAccountContract, updateWorkspaceContract } from '@/domain/callables/accounts';
import { AppError } from '@/domain/errors';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';

import { createTestShop, TEST_PASSWORD, WORKSPACE_ID } from '../../support/fakes/testShop';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const PAST_END = new Date(2020, 2, 31, 12).getTime();
const FUTURE_END = new Date(2099, 2, 31, 12).getTime();
const TRIAL = { subscriptionStatus: 'trial', subscriptionEndsAt: FUTURE_END } as const;

async function openSettings(options = {}) {
  const shop = createTestShop(options);
  renderApp(shop.services);
  await pressElement('tab', 'Settings');
  return {
    ...shop,
    getStoredAgent: () => shop.services.documents.get(getAgentPath(shop.agent.id)),
  };
}

async function submitDeletion(password: string) {
  await pressButton('Delete account');
  await fillField('Password', password);
  await pressButton('Delete my account');
}

describe('Settings', () => {
  it('saves the name and shows it', async () => {
    const { getStoredAgent } = await openSettings();

    await pressButton('Edit profile');
    await fillField('Your name', ' Jonas Roth ');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Settings' });
    expect(await screen.findByText('Jonas Roth')).toBeVisible();
    expect(getStoredAgent()).toMatchObject({ displayName: 'Jonas Roth' });
  });

  it('mails a link to change the password', async () => {
    const { services, agent } = await openSettings();
    await pressButton('Edit profile');

    await pressButton(/^Change password/);

    await screen.findByText(`Link sent to ${agent.email}`);
    expect(services.auth.passwordResetEmails).toEqual([agent.email]);
  });

  it("lets an admin change the shop's name and country", async () => {
    const { services } = await openSettings({ agent: { role: 'admin' } });
    await pressButton(/^Shop details/);
    await fillField('Shop name', 'Keramik Lena');
    await pressButton(/^Country/);
    await fillField('Search countries', 'Austria');
    await pressElement('radio', /Austria/);

    await pressButton('Save');

    await screen.findByText('Shop details saved');
    expect(services.functions.listRequests(updateWorkspaceContract)).toEqual([
      { name: 'Keramik Lena', defaultCountry: 'AT' },
    ]);
  });

  it('turns notifications off', async () => {
    const { getStoredAgent } = await openSettings();

    await pressElement('switch', 'Notifications');

    await waitFor(() => expect(getStoredAgent()).toMatchObject({ pushEnabled: false }));
  });

  it('changes texts and dates before the server confirms the language, and back if it refuses', async () => {
    const { services } = await openSettings({ agent: { role: 'admin' }, workspace: TRIAL });
    let rejectWrite;
    services.documents.updateDocument = () => new Promise((_, reject) => (rejectWrite = reject));

    await pressButton(/^Language/);
    await pressElement('radio', 'Deutsch');
    expect(await screen.findByText('Enddatum: 31. März 2099')).toBeVisible();

    await act(async () => rejectWrite(new AppError('no_connection', 'The write timed out')));
    expect(await screen.findByText('End date: 31 March 2099')).toBeVisible();
  });

  it('disables the preferences offline, and still signs out', async () => {
    const { services } = await openSettings();

    act(() => services.connectivity.setOnline(false));
    expect(screen.getByRole('button', { name: /^Language/ })).toBeDisabled();
    await pressButton(/^Sign out/);
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});

describe('deleting the account', () => {
  it('sends no request after a wrong password', async () => {
    const { services } = await openSettings();

    await submitDeletion('wrong-password');

    expect(await screen.findByText('This password is not correct.')).toBeVisible();
    expect(services.functions.listRequests(deleteAccountContract)).toEqual([]);
  });

  it('works without a workspace', async () => {
    const { services, agent } = createTestShop();
    services.documents.remove(getAgentPath(agent.id));
    renderApp(services);

    await submitDeletion(TEST_PASSWORD);

    expect(await screen.findByText('Your account was deleted')).toBeVisible();
    expect(services.auth.currentUser).toBeNull();
  });

  it('asks the last admin behind a closed gate before it deletes the workspace', async () => {
    const { services } = createTestShop({
      agent: { role: 'admin' },
      workspace: { subscriptionStatus: 'canceled' },
    });
    services.functions.setHandler(deleteAccountContract, ({ isWorkspaceDeletionConfirmed }) => {
      if (!isWorkspaceDeletionConfirmed) {
        throw new AppError('workspace_deletion_unconfirmed', 'Unconfirmed', {
          shopName: 'Nordlicht',
        });
      }
    });
    renderApp(services);

    await submitDeletion(TEST_PASSWORD);
    expect(await screen.findByText(/^You are the only admin of Nordlicht/)).toBeVisible();
    await pressButton('Delete everything');

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});

describe('the subscription gate', () => {
  function renderWithSubscription(subscriptionStatus) {
    const subscriptionState = new FakeSubscriptionState({
      subscriptionStatus,
      subscriptionEndsAt: PAST_END,
    });
    renderApp({ ...createTestShop().services, subscriptionState });
    return subscriptionState;
  }

  it.each([
    ['trial', 'Trial'],
    ['past_due', 'Past due'],
    ['canceled', 'Cancelled'],
  ])('shows the status %s and its end date', async (status, expectedLabel) => {
    renderWithSubscription(status);

    expect(await screen.findByText(expectedLabel)).toBeVisible();
    expect(screen.getByText('End date: 31 March 2020')).toBeVisible();
  });

  it('says when Recheck finds no change', async () => {
    renderWithSubscription('canceled');

    await pressButton('Recheck');

    expect(await screen.findByText(/the subscription is still not active/)).toBeVisible();
  });

  it('opens when Recheck finds the status active, whatever the end date', async () => {
    const subscriptionState = renderWithSubscription('canceled');
    subscriptionState.serverSubscription = {
      subscriptionStatus: 'active',
      subscriptionEndsAt: PAST_END,
    };

    await pressButton('Recheck');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
  });

  it('closes when only the clock passes the end date', async () => {
    const { services } = await openSettings({ workspace: TRIAL });

    services.documents.patch(getWorkspacePath(WORKSPACE_ID), {
      subscriptionEndsAt: Date.now() + 500,
    });

    expect(await screen.findByRole('heading', { name: 'Subscription required' })).toBeVisible();
  });

  it('closes live when the subscription is canceled', async () => {
    const { services } = await openSettings();

    services.documents.patch(getWorkspacePath(WORKSPACE_ID), { subscriptionStatus: 'canceled' });

    expect(await screen.findByRole('heading', { name: 'Subscription required' })).toBeVisible();
  });
});
