import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAgent } from '@/dev/seed/builders';
import { acceptInviteContract, createWorkspaceContract } from '@/domain/callables/accounts';
import { AppError } from '@/domain/errors';
import { getAgentPath } from '@/domain/paths';
import { setPendingRoutes } from '@/stores/pendingRouteStore';

import { createTestShop, TEST_PASSWORD, WORKSPACE_ID } from '../../support/fakes/testShop';
import { openLink, setLaunchUrl } from '../../support/screens/links';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const NEW_EMAIL = 'lena@nordlicht.example';
const INVITE_CODE = '7K2M-9QXD-4TBR';

// Each test is a new start of the app, but the store outlives it.
beforeEach(() => setPendingRoutes(null));

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function submitCredentials(email, password, buttonName = 'Sign in') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

/** Signed-out services whose sign-up callables add the caller to the test shop. */
function createSignUpServices() {
  const { services } = createTestShop({ isSignedIn: false });
  function addAgent(role) {
    const id = services.auth.currentUser.uid;
    services.documents.put(getAgentPath(id), buildAgent({ id, role, workspaceId: WORKSPACE_ID }));
  }
  services.functions.setHandler(createWorkspaceContract, () => addAgent('admin'));
  services.functions.setHandler(acceptInviteContract, () => addAgent('agent'));
  return services;
}

describe('sign-in', () => {
  it('opens the inbox for an address typed with spaces and capitals', async () => {
    const { services, agent } = createTestShop({ isSignedIn: false });
    renderApp(services);

    await submitCredentials(` ${agent.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await findHeading('Inbox')).toBeVisible();
  });

  it('reports wrong credentials', async () => {
    const { services, agent } = createTestShop({ isSignedIn: false });
    renderApp(services);

    await submitCredentials(agent.email, 'wrong-password');

    expect(await screen.findByText('E-mail or password incorrect')).toBeVisible();
  });

  it('reports a missing connection, and signs in on Retry', async () => {
    const { services, agent } = createTestShop({ isSignedIn: false });
    services.connectivity.setOnline(false);
    renderApp(services);
    await submitCredentials(agent.email, TEST_PASSWORD);
    expect(await screen.findByText('No connection')).toBeVisible();

    act(() => services.connectivity.setOnline(true));
    await pressButton('Retry');

    expect(await findHeading('Inbox')).toBeVisible();
  });

  it('requests a password reset for the address that was typed', async () => {
    const services = createSignUpServices();
    renderApp(services);

    await fillField('E-mail', NEW_EMAIL);
    await pressButton('Forgot password?');
    await pressButton('Send link');

    expect(await screen.findByText(/^If there is an account for lena@/)).toBeVisible();
    expect(services.auth.passwordResetEmails).toEqual([NEW_EMAIL]);
  });

  it('offers Retry and sign-out when the agent record cannot be read', async () => {
    const { services } = createTestShop();
    const watchSpy = jest
      .spyOn(services.documents, 'watchDocument')
      .mockImplementation((path, { onError }) => {
        onError(new AppError('permission_denied', `Listener on ${path} was refused`));
        return () => undefined;
      });
    renderApp(services);
    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
    const retryButton = screen.getByRole('button', { name: 'Retry' });

    watchSpy.mockRestore();
    fireEvent.press(retryButton);

    expect(await findHeading('Inbox')).toBeVisible();
  });
});

describe('sign-up', () => {
  it.each([
    [NEW_EMAIL, '1234567', 'Choose a longer password.'],
    ['jonas@nordlicht.example', TEST_PASSWORD, 'There is already an account with this address.'],
  ])('refuses %s with password %s', async (email, password, expectedText) => {
    renderApp(createSignUpServices());

    await pressButton('Create an account');
    await submitCredentials(email, password, 'Create account');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('resumes after a restart, creates the workspace and opens Channel Setup above the inbox', async () => {
    const services = createSignUpServices();
    await services.auth.createAccount(NEW_EMAIL, TEST_PASSWORD);
    renderApp(services);

    await pressButton(/^Create a workspace/);
    await fillField('Shop name', 'Keramik Lena');
    await fillField('Your name', 'Lena Roth');
    await pressButton(/^Country/);
    await fillField('Search countries', '0043');
    await pressElement('radio', /^Austria/);
    await pressButton('Create workspace');

    expect(await findHeading('Channel Setup')).toBeVisible();
    expect(services.functions.listRequests(createWorkspaceContract)).toEqual([
      { name: 'Keramik Lena', displayName: 'Lena Roth', defaultLocale: 'en', defaultCountry: 'AT' },
    ]);
    await pressButton('Back');
    expect(await findHeading('Inbox')).toBeVisible();
  });
});

describe('an invite link', () => {
  it('carries its code from a cold start through sign-up, and is handled once', async () => {
    const services = createSignUpServices();
    setLaunchUrl(`tresen://join/${INVITE_CODE}`);
    renderApp(services);
    await findHeading('Your team has invited you');

    await pressButton('Create an account');
    await submitCredentials(NEW_EMAIL, TEST_PASSWORD, 'Create account');
    await fillField('Your name', 'Lena Roth');
    await pressButton('Join team');

    expect(await findHeading('Inbox')).toBeVisible();
    expect(services.functions.listRequests(acceptInviteContract)).toEqual([
      { code: INVITE_CODE, displayName: 'Lena Roth', locale: 'en' },
    ]);
  });

  it('shows why its code is refused, and keeps the typed name', async () => {
    const services = createSignUpServices();
    await services.auth.createAccount(NEW_EMAIL, TEST_PASSWORD);
    services.functions.setHandler(acceptInviteContract, () => {
      throw new AppError('invite_expired', 'The invite is past its expiresAt');
    });
    renderApp(services);
    await findHeading('How do you want to start?');

    openLink(`tresen://join/${INVITE_CODE}`);
    await fillField('Your name', 'Lena Roth');
    await pressButton('Join team');

    expect(await screen.findByText(/^This invite has expired/)).toBeVisible();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Lena Roth');
  });

  it('tells a member that their account already has a team', async () => {
    setLaunchUrl(`tresen://join/${INVITE_CODE}`);

    renderApp(createTestShop().services);

    expect(await findHeading('You are already in a team')).toBeVisible();
  });
});
