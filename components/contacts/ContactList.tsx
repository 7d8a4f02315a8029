import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Contact } from '@/domain/models/contact';
import { getContactSection } from '@/domain/rules/contactOrder';

import { ContactRow } from './ContactRow';
import { Text } from '../ui/Text';

/** Keeps the last row clear of the raised tab button. */
const BOTTOM_CLEARANCE = 24;

type ContactListItem =
  | { type: 'header'; key: string }
  | { type: 'row'; key: string; contact: Contact; isFirst: boolean };

function buildListItems(contacts: Contact[]): ContactListItem[] {
  const items: ContactListItem[] = [];
  let previousSection: string | null = null;
  for (const contact of contacts) {
    const section = getContactSection(contact);
    const isFirst = section !== previousSection;
    if (isFirst) {
      items.push({ type: 'header', key: section });
    }
    items.push({ type: 'row', key: contact.id, contact, isFirst });
    previousSection = section;
  }
  return items;
}

function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <View className="bg-canvas px-4 py-1">
      <Text role="heading" variant="control" weight="semibold" color="accent">
        {title}
      </Text>
    </View>
  );
}

interface ContactListProps {
  contacts: Contact[];
  /** The list returns to its top when this changes. */
  searchQuery: string;
  selectedContactId: string | null;
  onSelect: (contactId: string) => void;
  onEndReached: () => void;
}

export function ContactList({
  contacts,
  searchQuery,
  selectedContactId,
  onSelect,
  onEndReached,
}: ContactListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ContactListItem>>(null);
  const items = useMemo(() => buildListItems(contacts), [contacts]);
  const headerIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'header' ? [index] : [])),
    [items],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <SectionHeader title={item.key} />
        ) : (
          <ContactRow
            contact={item.contact}
            hasDivider={!item.isFirst}
            isSelected={item.key === selectedContactId}
            onPress={onSelect}
          />
        )
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom + BOTTOM_CLEARANCE }}
    />
  );
}
