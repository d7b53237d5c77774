import type { Day, TimelineItem } from '@kp/contract/api/day';
import { isCare, newRunOf, noteItemOf } from '@kp/contract/rules/day';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useTodayWords } from '../../../i18n/words/today';
import { noteQueue, useWithUnsent, type ShownNote } from '../../../queries/notes';
import { useMe } from '../../../stores/session';
import MediaStrip from '../files/MediaStrip';
import { deliveryOf } from '../notes/noteText';
import DeliveryMark from '../thread/DeliveryMark';
import UnsentActions from '../thread/UnsentActions';
import TimelineRow from './TimelineRow';

type Props = {
  day: Day;
  /** Leaves out all but meals, sleep, mood and toilet. */
  careOnly?: boolean;
  /** When the reader last looked. What was recorded later is marked. */
  lookedAt?: string;
  /** What a tap on an item does. Without one, the item cannot be tapped. */
  actionOf?: (item: TimelineItem) => (() => void) | undefined;
  /** Draws only this many items. */
  limit?: number;
  empty: ReactNode;
};

function NewLine({ lookedAt }: { lookedAt: string }) {
  const t = useTodayWords();
  const format = useFormat();
  return (
    <View className="gap-1">
      <View className="h-px bg-amber-to" />
      <Text variant="small" tone="amber" center>
        {t('newAbove', { time: format.moment(lookedAt) })}
      </Text>
    </View>
  );
}

function NoteProgress({ note }: { note: ShownNote }) {
  if (note.fromParent !== (useMe().role === 'parent')) return null;
  return (
    <>
      <DeliveryMark delivery={deliveryOf(note)} />
      {note.unsent && <UnsentActions item={note.unsent} queue={noteQueue} />}
    </>
  );
}

/** A day's items, newest first, as siblings for a parent that keeps 12 points between them. */
export default function Timeline({ day, careOnly, lookedAt, actionOf, limit, empty }: Props) {
  const format = useFormat();
  const me = useMe();
  const delivered = day.timeline.flatMap((item) => (item.kind === 'note' ? [item.note] : []));
  // An unsent note stays in sight on the current day, whenever it was written.
  const unsent = useWithUnsent(day.child.id, delivered).filter(
    (note) => note.unsent && day.date >= format.dateOf(day.asOf),
  );
  const items = careOnly
    ? day.timeline.filter(isCare)
    : [...unsent.map(noteItemOf), ...day.timeline];
  if (items.length === 0) return empty;

  const isMine = (item: TimelineItem) => item.kind === 'note' && item.note.authorId === me.id;
  const { lineBefore, strays } = newRunOf(items, lookedAt, isMine);
  return items.slice(0, limit).map((item, index) => (
    <Fragment key={item.id}>
      {lookedAt && index === lineBefore && <NewLine lookedAt={lookedAt} />}
      <TimelineRow
        item={item}
        day={day}
        joined={index + 1 < items.length && index + 1 !== lineBefore}
        isNew={strays.has(item.id)}
        onPress={actionOf?.(item)}
      >
        {(item.kind === 'photo' && <MediaStrip items={item.files} />) ||
          (item.kind === 'note' && <NoteProgress note={item.note} />)}
      </TimelineRow>
    </Fragment>
  ));
}
