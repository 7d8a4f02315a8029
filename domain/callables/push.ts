import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { idSchema } from '../models/common';

/**
 * Deletes one of the caller's device tokens. It is a callable because a request that has started
 * outlives the sign-out, whereas Firestore holds back the pending writes of a signed-out user.
 */
export const deleteDeviceTokenContract = {
  name: 'deleteDeviceToken',
  requestSchema: z.object({ tokenId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;
