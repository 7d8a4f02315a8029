import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { IconSource } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconSource;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
} satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export function TextField({
  label,
  icon,
  hint,
  error,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);
  const focusClassName = isFocused ? 'border-accent bg-surface' : 'border-border bg-canvas';

  return (
    <View className="gap-2">
      <Text variant="control" weight="semibold" color="muted" className="px-0.5">
        {label}
      </Text>
      <View
        className={`min-h-field flex-row items-center rounded-field border ${icon ? 'pl-2' : 'pl-0.5'} ${error ? 'border-error bg-surface' : focusClassName}`}
      >
        {icon && <IconTile icon={icon} />}
        <TextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`flex-1 self-stretch px-3 ${inputProps.multiline ? 'min-h-32 py-3' : 'py-2'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error" className="px-0.5">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="muted" className="px-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
