import { useEffect } from 'react';
import { refreshRosters } from '../../../queries/roster';
import { onFrame } from '../../../services/socket';

/** A save for a whole group sends a frame for each child. They share one refresh. */
const GATHER_MS = 40;

/** Shows a colleague's taps and the families' notices as they happen. */
export default function RosterUpdates() {
  useEffect(() => {
    const changed = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const flush = () => {
      void refreshRosters(new Set(changed));
      changed.clear();
    };
    const gather = ({ childId }: { childId: string }) => {
      if (changed.size === 0) timer = setTimeout(flush, GATHER_MS);
      changed.add(childId);
    };
    const stops = [onFrame('attendance.changed', gather), onFrame('day.changed', gather)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, []);
  return null;
}
