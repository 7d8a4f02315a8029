import type { ReactElement } from 'react';

export type WhatsappSetupParamList = {
  WhatsappSetup: undefined;
};

export function renderWhatsappSetupRoutes(): ReactElement | null {
  return null;
}
