import { notificationPage, notificationSchema, pageQuery } from '@payables/domain';
import { readPage } from '#platform/database/listing';
import type { NotificationRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import { command, nothing, query } from '#platform/http/route';
import type { Tx } from '#platform/write';

const present = (row: NotificationRow) => ({ ...row, read: row.read === 1 });
const markOwnRead = ({ db, user }: Tx) =>
  db.updateTable('notifications').set({ read: 1 }).where('userId', '=', user.id);

export const notificationRoutes = [
  query({
    path: '/notifications',
    summary: "List the caller's alerts, newest first",
    access: 'member',
    query: pageQuery,
    response: notificationPage,
    async run({ db, user }, { query }) {
      const own = db.selectFrom('notifications').where('userId', '=', user.id);
      const { items, nextCursor } = await readPage(own.selectAll(), query, ['id'], 'desc');
      const { unread } = await own
        .where('read', '=', 0)
        .select(db.fn.countAll<number>().as('unread'))
        .executeTakeFirstOrThrow();
      return { items: items.map(present), nextCursor, unread };
    },
  }),
  command({
    path: '/notifications/:id/read',
    summary: 'Mark an alert as read',
    access: 'member',
    response: notificationSchema,
    run: async (tx, { params }) =>
      present(
        await markOwnRead(tx)
          .where('id', '=', params.id)
          .returningAll()
          .executeTakeFirstOrThrow(() => notFound('alert')),
      ),
  }),
  command({
    path: '/notifications/read',
    summary: 'Mark all alerts as read',
    access: 'member',
    response: nothing,
    run: (tx) =>
      markOwnRead(tx)
        .where('read', '=', 0)
        .execute()
        .then(() => ({})),
  }),
];
