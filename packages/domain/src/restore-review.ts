import * as z from 'zod';

/** GET /restore-review. While sending is paused, `restoredFrom` is when the restored backup was taken. */
export const restoreReviewSchema = z.object({ restoredFrom: z.string().nullable() });
export type RestoreReview = z.infer<typeof restoreReviewSchema>;
