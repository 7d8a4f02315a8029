import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { getActiveTab, hasConversationPane } from '@/lib/tabs';
import { useInboxStore } from '@/stores/inboxStore';

const conversationRouteSchema = z.object({
  name: z.literal('Conversation'),
  params: z.object({ conversationId: z.string() }),
});

/** The conversation on the top screen or in a tablet's detail pane. Call it outside the navigator. */
export function useVisibleConversationId(): string | null {
  const navigation = useNavigation();
  const selection = useInboxStore((state) => state.selection);
  const [topRoute, setTopRoute] = useState<{ name: string }>();

  useEffect(
    () => navigation.addListener('state', () => setTopRoute(navigation.getState()?.routes.at(-1))),
    [navigation],
  );

  if (topRoute === undefined || topRoute.name === 'Tabs') {
    return hasConversationPane(getActiveTab(topRoute)) ? (selection?.conversationId ?? null) : null;
  }
  return conversationRouteSchema.safeParse(topRoute).data?.params.conversationId ?? null;
}
