import type { StackParamList } from '@/app/navigation/stack';

// Types every `useNavigation()` call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
