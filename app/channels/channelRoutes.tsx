import type { ReactElement } from 'react';

import { ChannelSetupScreen } from './ChannelSetupScreen';
import { EmailSetupScreen } from './EmailSetupScreen';
import { Stack } from '../navigation/stack';

export type ChannelParamList = {
  ChannelSetup: undefined;
  EmailSetup: undefined;
};

export function renderChannelRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="ChannelSetup" component={ChannelSetupScreen} />
      <Stack.Screen name="EmailSetup" component={EmailSetupScreen} />
    </>
  );
}
