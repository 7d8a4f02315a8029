import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Template } from '@/domain/models/template';
import { useTemplates } from '@/hooks/workspace/useTemplates';

import { Skeleton } from '../ui/Skeleton';
import { SyncedContent } from '../ui/SyncedContent';

const SKELETON_CARD_COUNT = 4;

interface TemplatesLoaderProps {
  children: (templates: Template[]) => ReactElement;
}

/** Renders `children` once the templates are cached, and the loading or error state until then. */
export function TemplatesLoader({ children }: TemplatesLoaderProps): ReactElement {
  const templatesQuery = useTemplates();
  const skeleton = (
    <Skeleton>
      <View className="w-full max-w-readable gap-3 self-center p-4">
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} className="h-24 rounded-card bg-border" />
        ))}
      </View>
    </Skeleton>
  );

  return (
    <SyncedContent query={templatesQuery} skeleton={skeleton}>
      {children}
    </SyncedContent>
  );
}
