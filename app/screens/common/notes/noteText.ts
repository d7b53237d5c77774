import type { Note } from '@kp/contract/api/notes';
import type { IconName } from '../../../components/Icon';
import type { Format } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import type { ShownNote } from '../../../queries/notes';
import type { Delivery } from '../thread/DeliveryMark';

export const NOTE_ICONS = {
  text: 'note-text',
  pickup: 'human-male-child',
  away: 'calendar-remove',
} satisfies Record<Note['kind'], IconName>;

type Notice = Pick<Note, 'kind' | 'firstDate' | 'lastDate' | 'reason' | 'person' | 'time'>;

/** What an away or pick-up notice says, in the reader's language. Null for a plain note. */
export function describeNotice(notice: Notice, format: Format) {
  const { kind, firstDate, lastDate, reason, person, time } = notice;
  const { t } = useNotesWords;
  if (!firstDate || !lastDate) return null;
  if (kind === 'pickup') {
    const detail = [format.relativeDay(firstDate), time].filter(Boolean).join(', ');
    return { title: t('pickupBy', { person: person ?? '' }), detail };
  }
  const days = [...new Set([firstDate, lastDate])].map((date) => format.day(date)).join(' – ');
  return { title: t('awayOn', { days }), detail: t(reason ?? 'other') };
}

export const deliveryOf = ({ unsent, readAt }: ShownNote): Delivery =>
  unsent?.status ?? (readAt ? 'read' : 'sent');
