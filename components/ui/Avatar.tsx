import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/lib/formatNames';
import { AVATAR_COLORS } from '@/lib/tokens';

import { Text } from './Text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

function pickAvatarColors(name: string): (typeof AVATAR_COLORS)[number] {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export function Avatar({ name, size = 46 }: { name: string; size?: number }): ReactElement {
  const { background, foreground } = pickAvatarColors(name);
  const initials = getInitials(name).slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const fontSize = Math.max(10, Math.round(size * 0.34));

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      {initials === '' ? (
        <UserRound size={size * 0.46} color={foreground} />
      ) : (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize, lineHeight: fontSize * 1.4 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
