import { z } from 'zod';

/** A notification as the phone with `token` shows it. */
export const deliveredPushSchema = z.object({
  token: z.string(),
  title: z.string(),
  text: z.string(),
  collapseId: z.string().nullable(),
  /** What expo-notifications hands to the app as `content.data`. */
  data: z.unknown(),
});

export type DeliveredPush = z.infer<typeof deliveredPushSchema>;
