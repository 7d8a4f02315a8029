import type { ReactElement } from 'react';

import { AlreadyMemberScreen } from './AlreadyMemberScreen';
import { CountryScreen } from './CountryScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { InvitationScreen } from './InvitationScreen';
import { JoinScreen } from './JoinScreen';
import { SubscriptionRequiredScreen } from './SubscriptionRequiredScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { ForgotPasswordScreen } from '../signIn/ForgotPasswordScreen';
import { SignInScreen } from '../signIn/SignInScreen';

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationRoot homeRouteName="SignIn">
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="Join" component={InvitationScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

export function NoWorkspaceNavigator(): ReactElement {
  return (
    <NavigationRoot homeRouteName="Welcome">
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
        <Stack.Screen name="Country" component={CountryScreen} />
        <Stack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.code} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

export function ClosedGateNavigator(): ReactElement {
  return (
    <NavigationRoot homeRouteName="SubscriptionRequired">
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SubscriptionRequired" component={SubscriptionRequiredScreen} />
        <Stack.Screen name="Join" component={AlreadyMemberScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
