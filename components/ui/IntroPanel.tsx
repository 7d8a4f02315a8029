import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';

import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { SagePanel } from './SagePanel';
import { Text } from './Text';

interface IntroPanelProps {
  icon: IconSource;
  title: string;
  message: string;
}

export function IntroPanel({ icon, title, message }: IntroPanelProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <SagePanel className="flex-row items-center gap-3.5 rounded-card p-[18px]">
      {!isNarrow && <IconTile icon={icon} tone="panel" size={48} />}
      <View aria-live="polite" className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" color="on-panel">
          {title}
        </Text>
        <Text variant="control" weight="regular" color="on-panel-muted">
          {message}
        </Text>
      </View>
    </SagePanel>
  );
}
