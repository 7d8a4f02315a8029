import { deleteDoc, doc, getDocs, setDoc } from 'firebase/firestore';

import { MAX_NOTE_LENGTH } from '@/domain/models/note';

import {
  addUpdatedAt,
  getConversationPath,
  MEMBERS,
  setUpRulesFixture,
} from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

describe('a note', () => {
  const getNotePath = (target) => `${getConversationPath(target)}/notes/note`;

  function buildNote({ id, ownerId }) {
    const author = { agentId: ownerId, authorName: 'Jonas Weber' };
    return { ...author, id: 'note', conversationId: id, body: 'Two pairs left.', createdAt: 1000 };
  }

  function createWrite(changes = {}) {
    return (firestore, target) =>
      setDoc(
        doc(firestore, getNotePath(target)),
        addUpdatedAt({ ...buildNote(target), ...changes }),
      );
  }

  function arrangeConversation(fields = {}) {
    return (target) => ({
      [getConversationPath(target)]: { deletedAt: null, mergedIntoId: null, ...fields },
    });
  }

  function arrangeNote(target) {
    return { ...arrangeConversation()(target), [getNotePath(target)]: buildNote(target) };
  }

  it('is read by members', async () => {
    const request = (firestore, target) => getDocs(doc(firestore, getNotePath(target)).parent);

    expect(await rules.listAllowedCallers(request, arrangeNote)).toEqual(MEMBERS);
  });

  it('is created only by its author', async () => {
    expect(await rules.listAllowedCallers(createWrite(), arrangeConversation())).toEqual(['owner']);
  });

  it('is written again, unchanged, only by its author', async () => {
    expect(await rules.listAllowedCallers(createWrite(), arrangeNote)).toEqual(['owner']);
  });

  it('is edited by nobody', async () => {
    expect(await rules.listAllowedCallers(createWrite({ body: 'Edited' }), arrangeNote)).toEqual(
      [],
    );
  });

  it('is deleted by nobody', async () => {
    const request = (firestore, target) => deleteDoc(doc(firestore, getNotePath(target)));

    expect(await rules.listAllowedCallers(request, arrangeNote)).toEqual([]);
  });

  it('may have MAX_NOTE_LENGTH characters outside ASCII', async () => {
    const request = createWrite({ body: 'ä'.repeat(MAX_NOTE_LENGTH) });

    expect(await rules.isAllowedForOwner(request, arrangeConversation())).toBe(true);
  });

  it.each([
    ["a colleague's name", { authorName: 'Sofia Marino' }],
    ['another id', { id: 'other' }],
    ['another conversationId', { conversationId: 'other' }],
    ['a blank body', { body: ' \n' }],
    ['a body over the limit', { body: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
    ['a createdAt that is no number', { createdAt: 'today' }],
    ["the client's updatedAt", { updatedAt: new Date(0) }],
    ['an unknown field', { isPinned: true }],
  ])('is refused with %s', async (_description, changes) => {
    expect(await rules.isAllowedForOwner(createWrite(changes), arrangeConversation())).toBe(false);
  });

  it.each([
    ['missing', false, undefined],
    ['deleted', false, arrangeConversation({ deletedAt: 1000 })],
    ['merged', true, arrangeConversation({ deletedAt: 1000, mergedIntoId: 'survivor' })],
  ])('in a %s conversation is allowed: %s', async (_state, expectedResult, arrange) => {
    expect(await rules.isAllowedForOwner(createWrite(), arrange)).toBe(expectedResult);
  });
});
