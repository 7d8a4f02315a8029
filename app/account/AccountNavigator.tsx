import type { ReactElement } from 'react';

import type { Session } from '@/services/session/watchSession';

import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { SignInScreen } from '../signIn/SignInScreen';

/** Everything before the inbox. A session with status `member` is here because its gate is closed. */
export function AccountNavigator({ session }: { session: Session }): ReactElement | null {
  if (session.status !== 'signed_out') {
    return null;
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
