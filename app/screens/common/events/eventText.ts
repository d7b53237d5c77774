import type { CalendarEvent } from '@kp/contract/api/events';
import type { Format } from '../../../i18n';
import { useEventWords } from '../../../i18n/words/events';

const lastsOneDay = (event: CalendarEvent, format: Format) =>
  format.dateOf(event.startsAt) === format.dateOf(event.endsAt);

/** `Friday, 14 March`, or its first and last day. */
export function daysOf(event: CalendarEvent, format: Format) {
  const [first, last] = [format.dateOf(event.startsAt), format.dateOf(event.endsAt)];
  return first === last
    ? `${format.capitalise(format.weekdayAndDay(first))} ${first.slice(0, 4)}`
    : `${format.day(first)} – ${format.dayWithYear(last)}`;
}

/** `11:00–12:00`, with the days when it runs past midnight. */
export const hoursOf = (event: CalendarEvent, format: Format) =>
  lastsOneDay(event, format)
    ? `${format.time(event.startsAt)}–${format.time(event.endsAt)}`
    : [event.startsAt, event.endsAt]
        .map((at) => `${format.day(format.dateOf(at))}, ${format.time(at)}`)
        .join(' – ');

/** `Tomorrow, 11:00–12:00`. */
export const whenOf = (event: CalendarEvent, format: Format) =>
  lastsOneDay(event, format)
    ? `${format.relativeDay(format.dateOf(event.startsAt))}, ${hoursOf(event, format)}`
    : hoursOf(event, format);

export const groupsOf = (event: CalendarEvent) =>
  event.groupNames.join(', ') || useEventWords.t('wholeBranch');
