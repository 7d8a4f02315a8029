import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { conversationStatusSchema } from '@/domain/models/conversation';
import { useInboxCounts } from '@/hooks/inbox/useInboxCounts';
import type { Assignment } from '@/services/cache/inbox';
import { updateInboxFilter, useInboxStore } from '@/stores/inboxStore';

import { InboxViewButton } from './InboxViewButton';
import { InboxViewSheet } from './InboxViewSheet';
import { Chip } from '../ui/Chip';
import { SectionTabs } from '../ui/SectionTabs';

const ASSIGNMENTS: Assignment[] = ['mine', 'unassigned', 'all'];

export function InboxFilters(): ReactElement {
  const { t } = useTranslation();
  const filter = useInboxStore((state) => state.filter);
  const counts = useInboxCounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <SectionTabs
        tabs={ASSIGNMENTS.map((value) => ({
          value,
          label: t(`inbox.assignment.${value}`),
          count: counts?.[value],
        }))}
        selectedValue={filter.assignment}
        onSelect={(assignment) => updateInboxFilter({ assignment })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-between gap-2 px-4 py-1.5"
      >
        <View
          role="radiogroup"
          aria-label={t('conversation.statusTitle')}
          className="flex-row gap-2"
        >
          {conversationStatusSchema.options.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={t(`common.status.${status}`)}
              isSelected={filter.status === status}
              onPress={() => updateInboxFilter({ status })}
            />
          ))}
        </View>
        <View>
          <InboxViewButton onPress={() => setIsSheetOpen(true)} />
        </View>
      </ScrollView>
      <InboxViewSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
