import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { APP_LINK_PREFIX } from '@/domain/rules/inviteCodes';

import type { StackParamList } from './stack';

/**
 * A link to a screen that the current navigator lacks, such as an admin screen for an agent, is
 * ignored. A handled link is cleared, so that the next stage's navigator does not open it again.
 */
export function createLinking(homeRouteName: keyof StackParamList): LinkingOptions<StackParamList> {
  return {
    prefixes: [APP_LINK_PREFIX],
    config: {
      initialRouteName: homeRouteName,
      screens: {
        Tabs: {
          screens: { Inbox: 'inbox', Contacts: 'contacts', Calls: 'calls', Settings: 'settings' },
        },
        Join: 'join/:code?',
        ChannelSetup: 'channels',
        Team: 'team',
        Templates: 'templates',
      },
    },
    getInitialURL: getLinkingURL,
    subscribe(onUrl) {
      const subscription = addEventListener('url', ({ url }) => {
        clearInitialURL();
        onUrl(url);
      });
      return () => subscription.remove();
    },
  };
}
