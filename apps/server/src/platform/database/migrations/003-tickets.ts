import { owned } from './script.ts';

export const ticketTables = [
  owned(
    'tickets',
    `userId text not null references users (id), subject text not null, status text not null, messages text not null,
    updatedAt text not null, unique (id)`,
  ),
  'create index ticketsByUser on tickets (userId, updatedAt, id)',
  'create index ticketsByStatus on tickets (status, updatedAt, id)',
];
