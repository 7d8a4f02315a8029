import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

/** Shows the state of a row with the role `switch`. The whole row is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <View
      className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-muted opacity-60'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}
