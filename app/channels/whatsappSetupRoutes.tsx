import type { ReactElement } from 'react';

import { WhatsappCredentialsScreen } from './WhatsappCredentialsScreen';
import { WhatsappSetupScreen } from './WhatsappSetupScreen';
import { Stack } from '../navigation/stack';

export type WhatsappSetupParamList = {
  WhatsappSetup: undefined;
  WhatsappCredentials: undefined;
};

export function renderWhatsappSetupRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="WhatsappSetup" component={WhatsappSetupScreen} />
      <Stack.Screen name="WhatsappCredentials" component={WhatsappCredentialsScreen} />
    </>
  );
}
