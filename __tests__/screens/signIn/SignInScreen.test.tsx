import { screen } from '@testing-library/react-native';

import { createTestShop, TEST_PASSWORD } from '../../support/fakes/testShop';
import { fillField, pressButton, renderApp } from '../../support/screens/renderApp';

async function submitCredentials(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('opens the inbox for an address typed with spaces and capitals', async () => {
  const { services, agent } = createTestShop({ isSignedIn: false });
  renderApp(services);

  await submitCredentials(` ${agent.email.toUpperCase()} `, TEST_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});

it('reports wrong credentials', async () => {
  const { services, agent } = createTestShop({ isSignedIn: false });
  renderApp(services);

  await submitCredentials(agent.email, 'wrong-password');

  expect(await screen.findByText('E-mail or password incorrect')).toBeVisible();
});
