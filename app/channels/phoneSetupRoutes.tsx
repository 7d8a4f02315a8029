import type { ReactElement } from 'react';

import { PhoneSetupScreen } from './PhoneSetupScreen';
import { Stack } from '../navigation/stack';

export type PhoneSetupParamList = {
  PhoneSetup: undefined;
};

export function renderPhoneSetupRoutes(): ReactElement {
  return <Stack.Screen name="PhoneSetup" component={PhoneSetupScreen} />;
}
