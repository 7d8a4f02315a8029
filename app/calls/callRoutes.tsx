import type { ReactElement } from 'react';

import { CallSummaryScreen } from './CallSummaryScreen';
import { Stack } from '../navigation/stack';

export type CallParamList = {
  /** `callId` is a call log's id or its `providerCallId`. */
  CallSummary: { callId: string };
  LogCall: { contactId?: string } | undefined;
};

export function renderCallRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="CallSummary" component={CallSummaryScreen} />
    </>
  );
}
