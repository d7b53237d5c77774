import { useEffect } from 'react';
import { GRADE_READS } from '../../../queries/grades';
import { HOMEWORK_READS } from '../../../queries/homework';
import { invalidateWhere } from '../../../queries/client';
import { onFrame } from '../../../services/socket';

/** One write for a whole group sends a frame per child; they share one refresh. */
const GATHER_MS = 100;

export default function LearningUpdates() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = onFrame('day.changed', () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        for (const route of [...HOMEWORK_READS, ...GRADE_READS])
          void invalidateWhere({ queryKey: [route] });
      }, GATHER_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return null;
}
