import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallList } from '@/components/calls/CallList';
import { Chip } from '@/components/ui/Chip';
import { SafeArea } from '@/components/ui/SafeArea';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { TabHeader } from '@/components/ui/TabHeader';
import type { CallFilter } from '@/services/cache/calls';

const FILTERS: CallFilter[] = ['all', 'missed'];

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<CallFilter>('all');

  return (
    <SafeArea>
      <View className="w-full max-w-readable flex-1 self-center">
        <TabHeader
          title={t('common.tabs.Calls')}
          action={
            <Chip
              isSelected
              icon={Plus}
              label={t('calls.logCall.title')}
              onPress={() => navigation.navigate('LogCallContact')}
            />
          }
        />
        <SectionTabs
          tabs={FILTERS.map((value) => ({ value, label: t(`calls.list.filter.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
        <CallList filter={filter} />
      </View>
    </SafeArea>
  );
}
