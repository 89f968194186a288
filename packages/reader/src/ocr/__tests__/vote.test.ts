import { expect, it } from 'vitest';
import { vote } from '../vote.ts';

const voteOn = (...texts: string[]) =>
  vote(texts.map((text) => Array.from(text, (letter, at) => ({ text: letter, certainty: 1, from: at, to: at + 1 }))));

it('mends a different slip in each reading', () => {
  const letters = voteOn('May 1, 017', 'Mav 1, 2017', 'May 1, 2017.', 'ay 1, 2017');
  expect(letters.map(({ text }) => text).join('')).toBe('May 1, 2017');
});

it('is as certain of a letter as the readings are agreed on it', () => {
  expect(voteOn('18', '18', '13', '18').map(({ certainty }) => certainty)).toEqual([1, 0.75]);
});
