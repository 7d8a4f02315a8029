import type { ReactElement } from 'react';

import { CallSummaryScreen } from './CallSummaryScreen';
import { LogCallContactScreen } from './LogCallContactScreen';
import { LogCallScreen } from './LogCallScreen';
import { Stack } from '../navigation/stack';

export type CallParamList = {
  /** `callId` is a call log's id or its `providerCallId`. */
  CallSummary: { callId: string };
  LogCallContact: undefined;
  LogCall: { contactId: string };
};

export function renderCallRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="CallSummary" component={CallSummaryScreen} />
      <Stack.Screen name="LogCallContact" component={LogCallContactScreen} />
      <Stack.Screen name="LogCall" component={LogCallScreen} />
    </>
  );
}
