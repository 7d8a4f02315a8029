import type { Channel, ChannelState } from '@/domain/models/channel';
import { idSchema } from '@/domain/models/common';
import { PHONE_NUMBERS_PATH } from '@/domain/paths';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getChannels } from '../../core/collections';
import { getCollection } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';

const assignmentSchema = z.object({ workspaceId: idSchema });

/** Only the operator writes these documents, so no shop can claim another's number. */
function getAssignmentReference(number: string): DocumentReference<{ workspaceId: string }> {
  return getCollection(PHONE_NUMBERS_PATH, assignmentSchema).doc(number);
}

export async function findAssignedWorkspaceId(
  number: string,
  transaction?: Transaction,
): Promise<string | null> {
  const reference = getAssignmentReference(number);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return snapshot.data()?.workspaceId ?? null;
}

/** Changes the state of the workspace's phone channel if it is set up with `number`. Returns whether it is. */
async function updateChannelState(
  transaction: Transaction,
  workspaceId: string,
  number: string,
  state: ChannelState,
): Promise<boolean> {
  const reference = getChannels(workspaceId).doc('phone');
  const channel = (await transaction.get(reference)).data();
  if (channel?.address !== number || channel.state === 'not_connected') {
    return false;
  }
  transaction.set(reference, { ...channel, state });
  return true;
}

/** Stores the admin's choice of number. It is `pending` unless it is assigned to the workspace. */
export function savePhoneChannel(workspaceId: string, number: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const isAssigned = (await findAssignedWorkspaceId(number, transaction)) === workspaceId;
    const channel: Channel = {
      id: 'phone',
      type: 'phone',
      workspaceId,
      address: number,
      state: isAssigned ? 'connected' : 'pending',
      lastError: null,
    };
    transaction.set(getChannels(workspaceId).doc(channel.id), channel);
  });
}

/** Returns whether the workspace's phone channel is now connected with `number`. */
export function assignNumber(workspaceId: string, number: string): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const ownerId = await findAssignedWorkspaceId(number, transaction);
    if (ownerId !== null && ownerId !== workspaceId) {
      throw new Error(`${number} is assigned to workspace ${ownerId}. Release it first.`);
    }
    const isConnected = await updateChannelState(transaction, workspaceId, number, 'connected');
    transaction.set(getAssignmentReference(number), { workspaceId });
    return isConnected;
  });
}

export function releaseNumber(number: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const workspaceId = await findAssignedWorkspaceId(number, transaction);
    if (workspaceId === null) {
      throw new Error(`${number} is not assigned to a workspace`);
    }
    await updateChannelState(transaction, workspaceId, number, 'pending');
    transaction.delete(getAssignmentReference(number));
  });
}
