import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Note } from '@/domain/models/note';
import { formatTime } from '@/lib/formatDates';
import { formatAgentFirstName } from '@/lib/formatNames';
import type { OutboxRow } from '@/services/cache/outbox';

import { Bubble } from './Bubble';
import { BubbleLabel } from './BubbleLabel';
import { BubbleText } from './BubbleText';
import { OutboxFooter } from './OutboxFooter';

export function NoteEntry({
  note,
  outboxRow,
}: {
  note: Note;
  outboxRow: OutboxRow | null;
}): ReactElement {
  const { t } = useTranslation();
  const label = [
    t('composer.note'),
    formatAgentFirstName(note.authorName),
    formatTime(note.createdAt),
  ].join(' · ');

  return (
    <View>
      <Bubble kind="note" text={note.body}>
        <BubbleLabel kind="note" icon={Lock} label={label} />
        <BubbleText kind="note" text={note.body} />
      </Bubble>
      {outboxRow && <OutboxFooter outboxRow={outboxRow} />}
    </View>
  );
}
