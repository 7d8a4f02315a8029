import type { ReactElement } from 'react';

export type SettingsParamList = {
  Profile: undefined;
};

export function renderSettingsRoutes(): ReactElement | null {
  return null;
}
