import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { sendMessageContract } from '@/domain/callables/messages';

import { pressButton, renderApp } from './renderApp';
import { putConversation } from '../fakes/testConversations';
import { createTestShop } from '../fakes/testShop';
import { buildSendResponse } from '../records';

/** Renders the app with one conversation, and opens it. */
export async function openTestConversation(
  options: Parameters<typeof putConversation>[1] = {},
  shop = createTestShop(),
) {
  const messages = putConversation(shop, options);
  shop.services.functions.setHandler(sendMessageContract, buildSendResponse);
  renderApp(shop.services);
  await pressButton(/^Mara Keller/);
  await screen.findByRole('switch', { name: 'Note' });
  return {
    ...shop,
    messages,
    listSends: () => shop.services.functions.listRequests(sendMessageContract),
  };
}

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}
