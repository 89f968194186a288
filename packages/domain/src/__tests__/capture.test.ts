import { expect, it } from 'vitest';
import { readOn } from '../capture.ts';

const lastOf = (...answers: number[][]) =>
  readOn(
    async () => answers.shift(),
    (unread) => unread,
  );

it('reads a long scan on to its end', async () => expect(await lastOf([2, 3], [3], [], [9])).toEqual([]));

it('stops asking once a turn gets no further', async () => expect(await lastOf([2, 3], [3], [3], [])).toEqual([3]));
