import type { ReactElement } from 'react';

export type CallParamList = {
  LogCall: { contactId?: string } | undefined;
};

export function renderCallRoutes(): ReactElement | null {
  return null;
}
