import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineItem } from './timelineItems';

/** Within this share of the list's height from the end, the list follows new entries. */
export const FOLLOW_THRESHOLD = 0.25;

interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  isScrolledUp: boolean;
  /** How many entries arrived since the agent scrolled up. */
  newItemCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToNewest: () => void;
}

export function useTimelineScroll(items: TimelineItem[]): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [lastSeenId, setLastSeenId] = useState<string | null>(null);
  const newestItem = items.at(-1);
  const unsentId = newestItem?.outboxRow?.item.id;

  // The agent's own reply always comes into view.
  useEffect(() => {
    if (unsentId !== undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [unsentId]);

  return {
    listRef,
    isScrolledUp: lastSeenId !== null,
    newItemCount: lastSeenId === null ? 0 : countItemsAfter(items, lastSeenId),
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      const isFollowing = distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
      setLastSeenId((current) =>
        isFollowing ? null : (current ?? newestItem?.entry.data.id ?? null),
      );
    },
    scrollToNewest: () => listRef.current?.scrollToEnd({ animated: false }),
  };
}

function countItemsAfter(items: TimelineItem[], id: string): number {
  const index = items.findLastIndex((item) => item.entry.data.id === id);
  return index === -1 ? 0 : items.length - 1 - index;
}
