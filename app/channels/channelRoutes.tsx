import type { ReactElement } from 'react';

export type ChannelParamList = {
  ChannelSetup: undefined;
  EmailSetup: undefined;
};

export function renderChannelRoutes(): ReactElement | null {
  return null;
}
