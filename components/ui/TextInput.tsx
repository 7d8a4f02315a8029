import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/lib/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the app's font and colors. The frame around it shows the focus. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_STYLES.message;

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.text,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
