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
      <View className="w-full max-w-readable gap-3 self-center px-4">
        <View className="min-h-touch rounded-field bg-border" />
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} className="gap-3 rounded-card border border-border p-3.5">
            <View className="flex-row items-center gap-3">
              <View className="size-10 rounded-field bg-border" />
              <View className="h-3.5 w-2/5 rounded-full bg-border" />
            </View>
            <View className="h-3 rounded-full bg-border" />
            <View className="h-3 w-2/3 rounded-full bg-border" />
          </View>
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
