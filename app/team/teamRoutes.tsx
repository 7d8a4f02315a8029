import type { ReactElement } from 'react';

export type TeamParamList = {
  Team: undefined;
};

export function renderTeamRoutes(): ReactElement | null {
  return null;
}
