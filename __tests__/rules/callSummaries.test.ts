import { doc, updateDoc } from 'firebase/firestore';

import { MAX_CALL_SUMMARY_LENGTH } from '@/domain/models/callLog';

import {
  addUpdatedAt,
  getConversationPath,
  setUpRulesFixture,
} from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

describe('a call summary', () => {
  const getCallPath = (target) => `${getConversationPath(target)}/calls/call`;

  function arrangeCall(target) {
    const { workspaceId, ownerId: agentId } = target;
    return { [getCallPath(target)]: { workspaceId, agentId, summary: 'Draft', durationSec: 60 } };
  }

  function createUpdate(changes) {
    return (firestore, target) =>
      updateDoc(doc(firestore, getCallPath(target)), addUpdatedAt(changes));
  }

  it.each(['Wants size 39.', null])(
    'is set to %j only by the agent of that call',
    async (summary) => {
      expect(await rules.listAllowedCallers(createUpdate({ summary }), arrangeCall)).toEqual([
        'owner',
      ]);
    },
  );

  it('is set by nobody on a call without an agent', async () => {
    const callers = await rules.listAllowedCallers(createUpdate({ summary: 'Missed' }), (target) =>
      arrangeCall({ ...target, ownerId: null }),
    );

    expect(callers).toEqual([]);
  });

  it.each([
    ['a text over the limit', { summary: 'x'.repeat(MAX_CALL_SUMMARY_LENGTH + 1) }],
    ['a change of another field', { summary: 'Short call', durationSec: 1 }],
  ])('is refused with %s', async (_description, changes) => {
    expect(await rules.isAllowedForOwner(createUpdate(changes), arrangeCall)).toBe(false);
  });
});
