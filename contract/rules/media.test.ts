import { expect, test } from 'vitest';
import { limitProblem, MEGABYTE, playingTime } from './media';

test.each([
  [{ type: 'photo', bytes: 15 * MEGABYTE }, null],
  [{ type: 'photo', bytes: 15 * MEGABYTE + 1 }, 'photo_too_large'],
  [{ type: 'pdf', bytes: 15 * MEGABYTE + 1 }, 'pdf_too_large'],
  [{ type: 'video', bytes: 100 * MEGABYTE, seconds: 60.04 }, null],
  [{ type: 'video', bytes: 100 * MEGABYTE + 1, seconds: 5 }, 'video_too_large'],
  [{ type: 'video', seconds: 60.5 }, 'video_too_long'],
  [{ type: 'video' }, null],
])('the limits on %o give %s', (file, problem) => expect(limitProblem(file)).toBe(problem));

test('a length reads as on a player', () => {
  expect([7, 60].map(playingTime)).toEqual(['0:07', '1:00']);
});
