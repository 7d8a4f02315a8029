import { channelTypeSchema, type ChannelType } from '@/domain/models/common';
import { conversationStatusSchema } from '@/domain/models/conversation';
import { foldText } from '@/domain/rules/search';

import answeredRequests from './answeredRequests.json';
import {
  buildDemoCall,
  buildDemoMessage,
  HOUR,
  type DemoAgentId,
  type DemoConversation,
  type DemoEntry,
} from './demoScript';

const AGENT_IDS: DemoAgentId[] = ['sofia', 'jonas', 'kerem'];

function buildEntries(
  channel: ChannelType,
  request: { question: string; answer: string },
  ageMinutes: number,
  agentId: DemoAgentId,
): DemoEntry[] {
  if (channel === 'phone') {
    return [
      buildDemoCall('inbound', ageMinutes, agentId, {
        durationSec: 60 + (ageMinutes % 200),
        summary: request.answer,
      }),
    ];
  }
  return [
    buildDemoMessage(channel, ageMinutes + 12, null, request.question),
    buildDemoMessage(channel, ageMinutes, agentId, request.answer),
  ];
}

/** Pending and closed conversations of one question and one answer, spread over two weeks. */
export const ANSWERED_CONVERSATIONS: DemoConversation[] = answeredRequests.map((request, index) => {
  const channel = channelTypeSchema.parse(request.channel);
  const assigneeId = AGENT_IDS[index % AGENT_IDS.length] ?? 'jonas';
  const address =
    channel === 'email'
      ? { email: `${foldText(request.name).replace(' ', '.')}@example.test` }
      : { number: `+49151000001${String(index).padStart(2, '0')}` };
  return {
    contact: { name: request.name },
    ...address,
    subject: `Order #${10_500 - index * 3}`,
    status: conversationStatusSchema.parse(request.status),
    assigneeId,
    entries: buildEntries(channel, request, (index * 12 + 2) * HOUR + index * 7, assigneeId),
  };
});
