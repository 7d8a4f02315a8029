import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { getAspectRatio, type Attachment } from '@/domain/models/attachment';
import { useZoomGesture } from '@/hooks/attachments/useZoomGesture';

/**
 * expo-image decodes at the size of its view. A view of twice the frame's size keeps detail for
 * zooming, and still bounds the memory that a very large photo takes.
 */
const OVERSAMPLED_STYLE = {
  position: 'absolute',
  left: '-50%',
  top: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
} as const;

export function ZoomableImage({
  attachment,
  uri,
}: {
  attachment: Attachment;
  uri: string | null;
}): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { gesture, zoomStyle } = useZoomGesture(frame, getAspectRatio(attachment));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={attachment.fileName}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, zoomStyle]}>
          <Image source={uri} contentFit="contain" cachePolicy="none" style={OVERSAMPLED_STYLE} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
