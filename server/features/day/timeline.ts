import type { TimelineItem } from '@kp/contract/api/day';
import { compareWithUsual, noteItemOf } from '@kp/contract/rules/day';
import { MINUTE_MS, type ClockTime } from '@kp/contract/rules/time';
import type { DayParts } from './parts';

type InstantOf = (time: ClockTime) => string;
type PhotoItem = Extract<TimelineItem, { kind: 'photo' }>;

/** Files this close together, from one person to one album, are one item. */
const ONE_GO_MS = 20 * MINUTE_MS;

const written = (author: string, createdAt: string, editedAt: string | null = null) => ({
  author,
  recordedAt: editedAt ?? createdAt,
  edited: editedAt !== null,
  comment: null,
});

function visitItems(visit: DayParts['visits'][number], instantOf: InstantOf): TimelineItem[] {
  const arrival: TimelineItem = {
    ...written(visit.arrivalAuthor, visit.arrivalCreatedAt, visit.arrivalEditedAt),
    id: `${visit.id}:arrival`,
    kind: 'arrival',
    at: instantOf(visit.arrivedAt),
    time: visit.arrivedAt,
  };
  if (!visit.leftAt || !visit.departureCreatedAt) return [arrival];
  const departure: TimelineItem = {
    ...written(visit.departureAuthor, visit.departureCreatedAt, visit.departureEditedAt),
    id: `${visit.id}:departure`,
    kind: 'departure',
    at: instantOf(visit.leftAt),
    pickedUpBy: visit.pickedUpBy,
  };
  return [arrival, departure];
}

function careItem(entry: DayParts['care'][number], usual: DayParts['usual']) {
  const { id, type, at, detail, meal, measure } = entry;
  const before = usual.find((row) => row.meal === meal);
  const measured = (type === 'meal' || type === 'sleep') && measure !== null;
  return {
    ...written(entry.author, entry.createdAt, entry.editedAt),
    id,
    kind: type,
    at,
    detail,
    comment: entry.note,
    compared: measured ? compareWithUsual(type, measure, before) : null,
  } as TimelineItem;
}

function runningNapItems({ runningNap: nap }: DayParts, instantOf: InstantOf): TimelineItem[] {
  if (!nap) return [];
  const detail = { start: nap.start, end: null };
  const item = { id: nap.id, at: instantOf(nap.start), detail, compared: null };
  return [{ ...written(nap.author, nap.createdAt), ...item, kind: 'sleep' }];
}

function photoItems(files: DayParts['files']) {
  const items: PhotoItem[] = [];
  files.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  for (const file of files) {
    const { id, albumId, author, createdAt } = file;
    let item = items.find(
      (one) =>
        one.albumId === albumId &&
        one.author === author &&
        Date.parse(createdAt) - Date.parse(one.recordedAt) <= ONE_GO_MS,
    );
    if (!item) {
      const album = { albumId, albumTitle: file.title, photos: 0, videos: 0, files: [] };
      item = { ...written(author, createdAt), ...album, id, kind: 'photo', at: createdAt };
      items.push(item);
    }
    item.recordedAt = createdAt;
    item[file.type === 'video' ? 'videos' : 'photos'] += 1;
    item.files.push(file);
  }
  return items;
}

const learningItems = ({ grades, homework }: DayParts): TimelineItem[] => [
  ...grades.map((grade) => ({
    ...written(grade.author, grade.createdAt, grade.editedAt),
    ...grade,
    kind: 'grade' as const,
  })),
  ...homework.map((task) => ({
    ...written(task.author, task.assignedAt, task.editedAt),
    ...task,
    kind: 'homework' as const,
    at: task.assignedAt,
  })),
];

/** Newest first. Within one minute the order of the day holds: an arrival, then what followed it. */
export function timelineOf(parts: DayParts, instantOf: InstantOf): TimelineItem[] {
  const visits = parts.visits.sort((a, b) => a.position - b.position);
  return [
    ...visits.flatMap((visit) => visitItems(visit, instantOf)),
    ...parts.care.map((entry) => careItem(entry, parts.usual)),
    ...runningNapItems(parts, instantOf),
    ...photoItems(parts.files),
    ...learningItems(parts),
    ...parts.notes.map(noteItemOf),
  ]
    .reverse()
    .sort((a, b) => (a.at < b.at ? 1 : -Number(a.at > b.at)));
}
