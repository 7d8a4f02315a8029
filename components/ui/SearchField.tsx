import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <View className="min-h-touch flex-row items-center rounded-field bg-canvas pl-3.5">
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isNarrow ? t('common.search') : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 self-stretch px-2 py-2"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
