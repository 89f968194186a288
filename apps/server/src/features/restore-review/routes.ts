import { releaseBody, restoreReviewSchema } from '@payables/domain';
import { requirePin } from '#features/pins';
import { command, query } from '#platform/http/route';
import { resumeSending } from './pause.ts';

export const restoreReviewRoutes = [
  query({
    path: '/restore-review',
    summary: 'Tell whether sending is paused after a restore',
    access: 'books',
    response: restoreReviewSchema,
    run: async ({ company }) => ({ restoredFrom: company.restoredFrom }),
  }),
  command({
    path: '/restore-review/confirm',
    summary: 'Resume sending, having checked the payments in flight against the bank',
    access: 'treasury',
    body: releaseBody,
    response: restoreReviewSchema,
    guard: requirePin,
    run: (tx) => resumeSending(tx).then(() => ({ restoredFrom: null })),
  }),
];
