import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { noteQueue, type ShownNote } from '../../../queries/notes';
import { useMe } from '../../../stores/session';
import Bubble from '../thread/Bubble';
import UnsentActions from '../thread/UnsentActions';
import { deliveryOf, describeNotice, NOTE_ICONS } from './noteText';

export default function NoteBubble({ note, previous }: { note: ShownNote; previous?: ShownNote }) {
  const format = useFormat();
  const me = useMe();
  const ourSide = note.fromParent === (me.role === 'parent');
  const notice = describeNotice(note, format);
  const date = format.dateOf(note.createdAt);
  const startsDay = !previous || format.dateOf(previous.createdAt) !== date;
  return (
    <Bubble
      mine={ourSide}
      at={note.createdAt}
      author={note.authorId === me.id ? undefined : note.authorName}
      delivery={ourSide ? deliveryOf(note) : undefined}
      dayLabel={startsDay ? format.relativeDay(date) : undefined}
      below={note.unsent && <UnsentActions item={note.unsent} queue={noteQueue} />}
    >
      {notice && (
        <View className="flex-row items-center gap-2">
          <Icon name={NOTE_ICONS[note.kind]} tone="amber" />
          <View className="shrink">
            <Text variant="label">{notice.title}</Text>
            <Text variant="caption" tone="soft">
              {notice.detail}
            </Text>
          </View>
        </View>
      )}
      {note.text ? <Text selectable>{note.text}</Text> : null}
    </Bubble>
  );
}
