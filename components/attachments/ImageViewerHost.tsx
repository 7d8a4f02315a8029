import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { closeImageViewer, useAttachmentStore } from '@/stores/attachmentStore';

import { ImageViewer } from './ImageViewer';

/** Shows the viewer above the screens, so that it outlives the timeline row that opened it. */
export function ImageViewerHost({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const viewedImage = useAttachmentStore((state) => state.viewedImage);

  // A tapped notification navigates while the viewer is open.
  useEffect(() => navigation.addListener('state', closeImageViewer), [navigation]);
  useEffect(() => closeImageViewer, []);

  return (
    <View className="flex-1">
      <View aria-hidden={viewedImage !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {viewedImage !== null && <ImageViewer attachment={viewedImage} />}
    </View>
  );
}
