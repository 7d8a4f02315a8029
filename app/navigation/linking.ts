import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { APP_LINK_PREFIX } from '@/domain/rules/inviteCodes';

import type { StackParamList } from './stack';

const ADMIN_PATHS = { ChannelSetup: 'channels', Team: 'team', Templates: 'templates' };

/** A handled link is cleared, so that the navigator of the session's next stage does not open it again. */
export function createLinking(
  homeRouteName: keyof StackParamList,
  isAdmin: boolean,
): LinkingOptions<StackParamList> {
  return {
    prefixes: [APP_LINK_PREFIX],
    config: {
      initialRouteName: homeRouteName,
      screens: {
        Tabs: {
          screens: { Inbox: 'inbox', Contacts: 'contacts', Calls: 'calls', Settings: 'settings' },
        },
        Join: 'join/:code?',
        ...(isAdmin && ADMIN_PATHS),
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
