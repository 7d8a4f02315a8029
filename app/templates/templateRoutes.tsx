import type { ReactElement } from 'react';

import { TemplateEditScreen } from './TemplateEditScreen';
import { TemplatesScreen } from './TemplatesScreen';
import { Stack } from '../navigation/stack';

export type TemplateParamList = {
  Templates: undefined;
  /** A `templateId` of null creates a template. */
  TemplateEdit: { templateId: string | null };
};

export function renderTemplateRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
    </>
  );
}
