import type { CountryCode } from 'libphonenumber-js';
import type { ReactElement } from 'react';

import { ProfileScreen } from './ProfileScreen';
import { ShopDetailsScreen } from './ShopDetailsScreen';
import { AlreadyMemberScreen } from '../account/AlreadyMemberScreen';
import { CountryScreen } from '../account/CountryScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { Stack } from '../navigation/stack';

export type SettingsParamList = {
  Profile: undefined;
  /** `country` is the result of the `Country` screen. */
  ShopDetails: { country: CountryCode } | undefined;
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

export function renderShopDetailsRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
      <Stack.Screen name="Country" component={CountryScreen} />
    </>
  );
}
