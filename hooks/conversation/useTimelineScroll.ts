import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineItem } from './timelineItems';

/** Within this distance of the newest entry, the list follows new entries. */
const FOLLOW_DISTANCE = 80;

export interface TimelineScroll {
  listRef: RefObject<FlatList<TimelineItem> | null>;
  /** Newest first, for an inverted list. */
  shownItems: TimelineItem[];
  isScrolledUp: boolean;
  /** How many entries arrived since the agent scrolled up. */
  newItemCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToNewest: () => void;
}

/**
 * Nothing moves under an agent who has scrolled up: older pages go to the far end of the inverted
 * list, and newer entries are held back until the agent returns.
 */
export function useTimelineScroll(items: TimelineItem[]): TimelineScroll {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [lastShownId, setLastShownId] = useState<string | null>(null);
  const newestItem = items.at(-1);
  const unsentId = newestItem?.outboxRow?.item.id;

  const shownItems = useMemo(() => {
    const lastShownIndex = items.findLastIndex((item) => item.entry.data.id === lastShownId);
    return items.slice(0, lastShownIndex === -1 ? undefined : lastShownIndex + 1).reverse();
  }, [items, lastShownId]);

  // The agent's own reply always comes into view.
  useEffect(() => {
    if (unsentId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [unsentId]);

  return {
    listRef,
    shownItems,
    isScrolledUp: lastShownId !== null,
    newItemCount: items.length - shownItems.length,
    handleScroll({ nativeEvent }) {
      const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_DISTANCE;
      setLastShownId((current) =>
        isFollowing ? null : (current ?? newestItem?.entry.data.id ?? null),
      );
    },
    scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  };
}
