import type { ReactElement } from 'react';

export type TemplateParamList = {
  Templates: undefined;
};

export function renderTemplateRoutes(): ReactElement | null {
  return null;
}
