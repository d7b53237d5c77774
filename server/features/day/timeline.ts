import type { TimelineItem } from '@kp/contract/api/day';
import { compareWithUsual, noteItemOf } from '@kp/contract/rules/day';
import { MINUTE_MS, type ClockTime } from '@kp/contract/rules/time';
import type { DayParts } from './parts';

type InstantOf = (time: ClockTime) => string;
type PhotoItem = Extract<TimelineItem, { kind: 'photo' }>;

/** Files this close together, from one person to one album, are one item. */
const ONE_GO_MS = 20 * MINUTE_MS;

type Written = { author: string; createdAt: string; editedAt?: string | null };

/** What every item has. Each kind adds its own by `Object.assign`, which is far quicker than a spread. */
const itemOf = <Kind extends TimelineItem['kind']>(
  kind: Kind,
  id: string,
  at: string,
  { author, createdAt, editedAt }: Written,
  comment: string | null = null,
) => ({
  id,
  kind,
  at,
  author,
  recordedAt: editedAt ?? createdAt,
  edited: Boolean(editedAt),
  comment,
});

function visitItems(visit: DayParts['visits'][number], instantOf: InstantOf): TimelineItem[] {
  const { id, arrivedAt, leftAt, pickedUpBy, departureCreatedAt } = visit;
  const arrival = itemOf('arrival', `${id}:arrival`, instantOf(arrivedAt), {
    author: visit.arrivalAuthor,
    createdAt: visit.arrivalCreatedAt,
    editedAt: visit.arrivalEditedAt,
  });
  const came = Object.assign(arrival, { time: arrivedAt });
  if (!leftAt || !departureCreatedAt) return [came];
  const departure = itemOf('departure', `${id}:departure`, instantOf(leftAt), {
    author: visit.departureAuthor,
    createdAt: departureCreatedAt,
    editedAt: visit.departureEditedAt,
  });
  return [came, Object.assign(departure, { pickedUpBy })];
}

function careItem(entry: DayParts['care'][number], usual: DayParts['usual']) {
  const { id, type, at, detail, meal, measure, note } = entry;
  const before = usual.find((row) => row.meal === meal);
  const measured = (type === 'meal' || type === 'sleep') && measure !== null;
  const compared = measured ? compareWithUsual(type, measure, before) : null;
  return Object.assign(itemOf(type, id, at, entry, note), { detail, compared }) as TimelineItem;
}

function runningNapItems({ runningNap: nap }: DayParts, instantOf: InstantOf): TimelineItem[] {
  if (!nap) return [];
  const item = itemOf('sleep', nap.id, instantOf(nap.start), nap);
  return [Object.assign(item, { detail: { start: nap.start, end: null }, compared: null })];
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
      item = Object.assign(itemOf('photo', id, createdAt, file), album);
      items.push(item);
    }
    item.recordedAt = createdAt;
    item[file.type === 'video' ? 'videos' : 'photos'] += 1;
    item.files.push(file);
  }
  return items;
}

const learningItems = ({ grades, homework }: DayParts): TimelineItem[] => [
  ...grades.map((row) => Object.assign(itemOf('grade', row.id, row.at, row, row.comment), row)),
  ...homework.map((row) => Object.assign(itemOf('homework', row.id, row.createdAt, row), row)),
];

/** Newest first. Within one minute the order of the day holds: an arrival, then what followed it. */
export function timelineOf(parts: DayParts, instantOf: InstantOf): TimelineItem[] {
  const visits = parts.visits.sort((a, b) => a.position - b.position);
  const doors = visits.flatMap((visit) => visitItems(visit, instantOf));
  // Going home closes its minute, so it stands above the nap that it ended.
  const last = doors.at(-1);
  const placeOf = (item: TimelineItem) =>
    item === last && item.kind === 'departure' ? `${item.at.slice(0, 16)}:60` : item.at;
  return [
    ...doors,
    ...parts.care.map((entry) => careItem(entry, parts.usual)),
    ...runningNapItems(parts, instantOf),
    ...photoItems(parts.files),
    ...learningItems(parts),
    ...parts.notes.map(noteItemOf),
  ]
    .reverse()
    .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -Number(placeOf(a) > placeOf(b))));
}
