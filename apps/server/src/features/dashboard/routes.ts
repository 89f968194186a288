import { dashboardSchema, HORIZONS } from '@payables/domain';
import * as z from 'zod';
import { query } from '#platform/http/route';
import { readDashboard } from './queries.ts';

export const dashboardRoutes = [
  query({
    path: '/dashboard',
    summary: 'Read what is due, overdue and waiting, in base currency',
    access: 'books',
    query: z.object({ horizon: z.coerce.number().pipe(z.literal(HORIZONS, 'Use 7, 30 or 60.')).default(30) }),
    response: dashboardSchema,
    run: (scope, { query }) => readDashboard(scope, query.horizon),
  }),
];
