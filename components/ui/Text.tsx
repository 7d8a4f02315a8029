import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES, type ColorName } from '@/lib/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const fontFamily = weight === undefined ? TEXT_STYLES[variant].fontFamily : FONT_FAMILIES[weight];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ ...TEXT_STYLES[variant], fontFamily, color: colors[color] }, style]}
      {...textProps}
    />
  );
}
