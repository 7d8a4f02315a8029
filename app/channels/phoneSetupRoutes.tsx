import type { ReactElement } from 'react';

export type PhoneSetupParamList = {
  PhoneSetup: undefined;
};

export function renderPhoneSetupRoutes(): ReactElement | null {
  return null;
}
