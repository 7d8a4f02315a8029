import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ConversationTarget } from '@/stores/inboxStore';

import type { AccountParamList } from '../account/accountParamList';
import type { CallParamList } from '../calls/callRoutes';
import type { ChannelParamList } from '../channels/channelRoutes';
import type { PhoneSetupParamList } from '../channels/phoneSetupRoutes';
import type { WhatsappSetupParamList } from '../channels/whatsappSetupRoutes';
import type { ContactParamList } from '../contacts/contactRoutes';
import type { SettingsParamList } from '../settings/settingsRoutes';
import type { TeamParamList } from '../team/teamRoutes';
import type { TemplateParamList } from '../templates/templateRoutes';

export type TabParamList = {
  Inbox: undefined;
  Contacts: undefined;
  Calls: undefined;
  Settings: undefined;
};

export type StackParamList = AccountParamList &
  ChannelParamList &
  PhoneSetupParamList &
  WhatsappSetupParamList &
  TemplateParamList &
  CallParamList &
  ContactParamList &
  SettingsParamList &
  TeamParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Conversation: ConversationTarget;
  };

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** Each stage of the session renders this stack with its own screens. */
export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS = { headerShown: false };
