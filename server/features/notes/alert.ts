import type { Note } from '@kp/contract/api/notes';
import { formatDay } from '@kp/contract/rules/dateWords';
import { fillTemplate, inEveryLanguage, type Language } from '@kp/contract/rules/language';
import { excerptOf } from '@kp/contract/rules/notes';
import type { ChildAlert } from '../../live/change';

const TITLES = {
  text: { az: '{child}: yeni qeyd', en: '{child}: a new note', ru: '{child}: новая записка' },
  away: {
    az: '{child} gəlməyəcək: {days}',
    en: '{child} will be away: {days}',
    ru: '{child} не придёт: {days}',
  },
  pickup: {
    az: '{child}, {days}: {person} götürəcək',
    en: '{child}, {days}: {person} will pick up',
    ru: '{child}, {days}: заберёт {person}',
  },
};

/** Plain notes about a child share one Inbox row. Each notice has its own, so none is buried. */
export function alertOf(note: Note, child: string): ChildAlert {
  const dates = [...new Set([note.firstDate, note.lastDate])].flatMap((date) => date ?? []);
  const title = (language: Language) =>
    fillTemplate(TITLES[note.kind][language], {
      child,
      person: note.person ?? '',
      days: dates.map((date) => formatDay(date, language)).join(' – '),
    });
  return {
    kind: 'note',
    childId: note.childId,
    targetRef: 'notes',
    key: note.kind === 'text' ? `notes ${note.childId}` : undefined,
    title: inEveryLanguage(title),
    body: { az: [note.authorName, excerptOf(note.text)].filter(Boolean).join(': ') },
  };
}
