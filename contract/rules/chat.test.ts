import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excerptOf } from './alerts';
import { catchUpFrom, mergeMessages, unbrokenTail } from './chat';

const messages = (seqs) => seqs.map((seq) => ({ id: `m${seq}`, seq }));
const seqsOf = (list) => list.map(({ seq }) => seq);

test('merging keeps each message once and in order, however it arrives', () => {
  const seqs = fc.array(fc.integer({ min: 1, max: 30 }));
  fc.assert(
    fc.property(seqs, seqs, (known, arrived) => {
      const merged = mergeMessages(messages(known), messages(arrived));
      expect(seqsOf(merged)).toEqual([...new Set([...known, ...arrived])].sort((a, b) => a - b));
    }),
    { seed: 6 },
  );
});

test.each([
  [[], []],
  [
    [1, 2, 3],
    [1, 2, 3],
  ],
  [
    [1, 2, 60, 61],
    [60, 61],
  ],
])('of %j, %j follow one another', (all, tail) => {
  expect(seqsOf(unbrokenTail(messages(all)))).toEqual(tail);
});

test('catching up overlaps the last read', () => {
  expect(catchUpFrom('2025-03-12T11:00:00.000Z')).toBe('2025-03-12T10:59:00.000Z');
});

test('an excerpt is one line and never splits a character', () => {
  expect(excerptOf(' Salam,\n\n  Leyla ')).toBe('Salam, Leyla');
  expect(excerptOf(`a${'🙂'.repeat(200)}`)).toBe(`a${'🙂'.repeat(159)}…`);
});
