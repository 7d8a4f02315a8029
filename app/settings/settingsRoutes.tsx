import type { ReactElement } from 'react';

import { ProfileScreen } from './ProfileScreen';
import { AlreadyMemberScreen } from '../account/AlreadyMemberScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { Stack } from '../navigation/stack';

export type SettingsParamList = {
  Profile: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Join" component={AlreadyMemberScreen} />
    </>
  );
}
