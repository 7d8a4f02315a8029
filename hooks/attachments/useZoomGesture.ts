import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ImageSize } from '@/services/device/files/filePort';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` are the offset of the image's center from the frame's center. */
type Zoom = { scale: number; x: number; y: number };

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, drag and double tap for an image with `aspectRatio` that is fitted into `frame`. */
export function useZoomGesture(frame: ImageSize, aspectRatio: number): ZoomGesture {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const fittedWidth = Math.min(frame.width, frame.height * aspectRatio);

  const clampOffset = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale - frame.width) / 2);
    const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - frame.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the image point beneath the focal point in place. */
  const scaleAround = (targetScale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const factor = scale / current.scale;
    return clampOffset({
      scale,
      x: current.x * factor + (focalX - frame.width / 2) * (1 - factor),
      y: current.y * factor + (focalY - frame.height / 2) * (1 - factor),
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleAround(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      zoom.set(withTiming(scaleAround(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}
