import { useEffect } from 'react';
import { refreshDays, refreshRecords } from '../../../queries/day';
import { noteQueue, refreshNotes } from '../../../queries/notes';
import { onFrame } from '../../../services/socket';

/** Keeps days and notes current, and sends the notes that wait on the device. */
export default function DayUpdates() {
  useEffect(() => {
    const stops = [
      noteQueue.start(),
      onFrame('attendance.changed', ({ childId }) => refreshRecords(childId)),
      onFrame('day.changed', ({ childId }) => [refreshRecords(childId), refreshNotes(childId)]),
      onFrame('notification.new', () => refreshDays()),
      onFrame('inbox.changed', () => refreshDays()),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
