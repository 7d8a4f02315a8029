import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room beneath the focused field for its error text and the submit button. */
const KEYBOARD_CLEARANCE = 150;

interface ScrollContentProps {
  /** Scrolls with the content, at full width. */
  header?: ReactNode;
  children: ReactNode;
}

/** A screen body that scrolls, stays above the keyboard and has a readable width on a tablet. */
export function ScrollContent({ header, children }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      {header}
      <View className="w-full max-w-readable grow gap-4 self-center px-4 pb-8 pt-4">
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
