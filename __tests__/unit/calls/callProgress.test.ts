import { array, assert, constantFrom, property, shuffledSubarray } from 'fast-check';

import { buildCallLog } from '@/domain/models/callLog';
import { applyCallUpdate, type CallUpdate } from '@/domain/rules/callProgress';

const START_SEC = 1_800_000_000;
const RINGING: CallUpdate = { type: 'ringing', timestamp: START_SEC };
const ANSWERED: CallUpdate = { type: 'answered', timestamp: START_SEC + 10 };
const ENDED: CallUpdate = { type: 'ended', timestamp: START_SEC + 144, durationSec: 134 };
const MISSED: CallUpdate = { type: 'missed', timestamp: START_SEC + 200 };

function applyUpdates(updates: CallUpdate[]) {
  const ringingLog = buildCallLog({
    id: 'call',
    workspaceId: 'nordlicht',
    conversationId: 'mara_1',
    direction: 'outbound',
    startedAt: Infinity,
  });
  return updates.reduce(applyCallUpdate, ringingLog);
}

it.each([
  { name: 'an answered call', updates: [RINGING, ANSWERED, ENDED] },
  { name: 'a missed call', updates: [RINGING, MISSED] },
  { name: 'a call that recovery took for missed', updates: [RINGING, MISSED, ANSWERED, ENDED] },
])('gives the same log for any order and repetition of the events of $name', ({ updates }) => {
  const orders = shuffledSubarray(updates, { minLength: updates.length });
  const isOrderIndependent = property(
    orders,
    array(constantFrom(...updates)),
    (order, repetitions) => {
      expect(applyUpdates([...order, ...repetitions])).toEqual(applyUpdates(updates));
    },
  );

  assert(isOrderIndependent, { seed: 7 });
});

it('starts at the first ring and counts the duration from the answer', () => {
  expect(applyUpdates([ENDED, RINGING])).toMatchObject({
    startedAt: START_SEC * 1000 + 999,
    outcome: 'answered',
    durationSec: 134,
  });
});

it('takes the duration from an event that arrives after recovery has ended the call', () => {
  const recovery: CallUpdate = { type: 'ended', timestamp: START_SEC + 8000 };

  expect(applyUpdates([ANSWERED, recovery, ENDED]).durationSec).toBe(134);
});

it.each([
  [408, 'missed'],
  [480, 'missed'],
  [486, 'missed'],
  [487, 'missed'],
  [603, 'missed'],
  [404, 'failed'],
  [503, 'failed'],
  [undefined, 'failed'],
])('gives an unconnected call with SIP status %s the outcome %s', (sipStatus, expectedOutcome) => {
  expect(applyUpdates([{ type: 'failed', timestamp: START_SEC, sipStatus }]).outcome).toBe(
    expectedOutcome,
  );
});
