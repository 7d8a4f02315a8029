import Ionicons from '@expo/vector-icons/Ionicons';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ChannelType } from '@/domain/models/common';
import { useColors } from '@/hooks/useColors';
import type { ColorName } from '@/lib/tokens';

const CHANNEL_GLYPHS = { whatsapp: 'logo-whatsapp', email: 'mail', phone: 'call' } as const;

/** A lucide icon, or a channel type for that channel's icon. */
export type IconSource = LucideIcon | ChannelType;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the control or text beside them carries the label. */
export function Icon({ icon: Source, size = 20, color = 'text' }: IconProps): ReactElement {
  const colorValue = useColors()[color];

  if (typeof Source === 'string') {
    return <Ionicons aria-hidden name={CHANNEL_GLYPHS[Source]} size={size} color={colorValue} />;
  }
  return <Source aria-hidden size={size} color={colorValue} style={{ flexShrink: 0 }} />;
}
