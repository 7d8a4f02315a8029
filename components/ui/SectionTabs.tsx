import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTabsProps<Value extends string> {
  tabs: { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SectionTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SectionTabsProps<Value>): ReactElement {
  function selectTab(value: Value): void {
    playHaptic('selection');
    onSelect(value);
  }

  return (
    <View role="tablist" className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-4"
      >
        {tabs.map(({ value, label, count = 0 }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              aria-label={count > 0 ? `${label}, ${count}` : label}
              onPress={() => selectTab(value)}
              className={`min-h-touch grow flex-row items-center justify-center gap-1.5 border-b-2 px-2 ${isSelected ? 'border-accent' : 'border-surface'}`}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'muted'}
              >
                {label}
              </Text>
              <CountBadge count={count} tone="accent" />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
