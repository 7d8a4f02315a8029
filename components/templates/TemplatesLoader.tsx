import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Template } from '@/domain/models/template';
import { useTemplates } from '@/hooks/workspace/useTemplates';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { LoadError } from '../ui/LoadError';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_CARD_COUNT = 4;

interface TemplatesLoaderProps {
  children: (templates: Template[]) => ReactElement;
}

/** Renders `children` once the templates are cached, and the loading or error state until then. */
export function TemplatesLoader({ children }: TemplatesLoaderProps): ReactElement {
  const templatesQuery = useTemplates();
  const syncState = useWorkspaceSyncState();

  if (templatesQuery.data) {
    return children(templatesQuery.data);
  }
  if (templatesQuery.isError) {
    return <LoadError error={templatesQuery.error} onRetry={templatesQuery.refetch} />;
  }
  if (templatesQuery.isSuccess && syncState.error !== null) {
    return <LoadError error={syncState.error} onRetry={syncState.restart} />;
  }
  return (
    <Skeleton>
      <View className="w-full max-w-readable gap-3 self-center p-4">
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} className="h-24 rounded-card bg-border" />
        ))}
      </View>
    </Skeleton>
  );
}
