import { plainNote } from '@kp/contract/api/notes';
import { NOTE_LIMIT } from '@kp/contract/rules/notes';
import { useField, useSchemaForm } from '../../../components/form';
import { useNotesWords } from '../../../i18n/words/notes';
import { noteQueue } from '../../../queries/notes';
import { createUserStore } from '../../../stores/userStore';
import Composer from '../thread/Composer';

/** Half-written notes by child, so that leaving the screen loses nothing. */
const useDrafts = createUserStore<Record<string, string>>('noteDrafts', {});

export default function NoteComposer({ childId }: { childId: string }) {
  const t = useNotesWords();
  const form = useSchemaForm(plainNote, { text: useDrafts.getState()[childId] ?? '' });
  const field = useField(form, 'text');
  const handleChange = (text: string) => {
    field.onChange(text);
    useDrafts.setState({ [childId]: text });
  };
  const handleSend = form.submit((note) => {
    noteQueue.add(childId, note);
    useDrafts.setState({ [childId]: '' });
  });
  return (
    <Composer
      label={t('writeNote')}
      value={field.value ?? ''}
      error={field.error}
      limit={NOTE_LIMIT}
      onChange={handleChange}
      onSend={async () => {
        await handleSend();
        if (!useDrafts.getState()[childId]) form.reset({ text: '' });
      }}
    />
  );
}
