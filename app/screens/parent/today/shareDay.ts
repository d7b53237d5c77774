import type { Day } from '@kp/contract/api/day';
import { fullName } from '@kp/contract/rules/names';
import { currentFormat, today } from '../../../i18n';
import { describeDay } from '../../common/day/dayText';
import { describeItem, dotted } from '../../common/day/itemText';

/** The day as plain text, morning first. Notes are between family and teachers, and stay out. */
export function dayAsText(day: Day) {
  const format = currentFormat();
  const { title, subtitle } = describeDay(day, today(), format);
  const lines = day.timeline
    .filter((item) => item.kind !== 'note')
    .map((item) => {
      const { title: what, detail } = describeItem(item, day, format);
      return `${format.time(item.at)}  ${dotted(what, detail, item.comment)}`;
    });
  const heading = dotted(fullName(day.child), format.weekdayAndDay(day.date));
  return [[heading, title, subtitle].filter(Boolean), lines.reverse()]
    .map((block) => block.join('\n'))
    .join('\n\n')
    .trim();
}
