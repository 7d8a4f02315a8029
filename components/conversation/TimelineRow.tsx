import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import type { TimelineItem } from '@/hooks/conversation/timelineItems';

import { MessageEntry } from './MessageEntry';
import { NoteEntry } from './NoteEntry';
import { CallEntry } from '../calls/CallEntry';
import { Badge } from '../ui/Badge';

interface TimelineRowProps {
  item: TimelineItem;
  dayLabel: string | null;
  contact: Contact;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  dayLabel,
  contact,
}: TimelineRowProps): ReactElement {
  const { entry, outboxRow, isLastOfGroup } = item;

  return (
    <View className={`px-4 ${isLastOfGroup ? 'pb-2.5' : 'pb-1'}`}>
      {dayLabel !== null && (
        <View className="items-center pb-2.5 pt-1">
          <Badge label={dayLabel} />
        </View>
      )}
      {entry.type === 'message' && (
        <MessageEntry
          message={entry.data}
          outboxRow={outboxRow}
          showsFooter={isLastOfGroup}
          contact={contact}
        />
      )}
      {entry.type === 'call' && <CallEntry callLog={entry.data} />}
      {entry.type === 'note' && <NoteEntry note={entry.data} outboxRow={outboxRow} />}
    </View>
  );
}, dequal);
