import type { Note } from '@kp/contract/api/notes';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useFormat, useToday } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import { noteQueue, useWithUnsent } from '../../../queries/notes';
import { deliveryOf, describeNotice, NOTE_ICONS } from '../../common/notes/noteText';
import DeliveryMark from '../../common/thread/DeliveryMark';
import UnsentActions from '../../common/thread/UnsentActions';

type Props = { childId: string; date: CalendarDate; delivered: Note[] };

/** The family's notices for a day, and on today the later ones too: has the teacher seen them? */
export default function Notices({ childId, date, delivered }: Props) {
  const t = useNotesWords();
  const format = useFormat();
  const navigation = useNavigation();
  const isToday = useToday() === date;
  const notices = useWithUnsent(childId, delivered).flatMap((note) => {
    const { firstDate, lastDate } = note;
    const text = describeNotice(note, format);
    const applies = firstDate && lastDate && lastDate >= date && (isToday || firstDate <= date);
    return text && applies ? [{ note, ...text }] : [];
  });
  if (notices.length === 0) return null;
  return (
    <RowGroup>
      {notices.map(({ note, title, detail }) => (
        <Row
          key={note.clientId}
          icon={NOTE_ICONS[note.kind]}
          hue="cyan"
          title={title}
          subtitle={detail}
          onPress={() => navigation.navigate('Notes', { childId })}
          action={
            note.unsent?.status === 'failed' && (
              <UnsentActions item={note.unsent} queue={noteQueue} />
            )
          }
        >
          <DeliveryMark
            delivery={deliveryOf(note)}
            label={note.unsent ? undefined : t(note.readAt ? 'seen' : 'notSeen')}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
