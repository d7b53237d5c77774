import { fullName } from '@kp/contract/rules/names';
import { FlatList } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import { useToday } from '../../i18n';
import { useNotesWords } from '../../i18n/words/notes';
import { useDay } from '../../queries/day';
import { useMarkNotesRead, useNotes, useWithUnsent } from '../../queries/notes';
import { useChosenChild } from '../../stores/chosenChild';
import { useMe } from '../../stores/session';
import NoChildLinked from './NoChildLinked';
import NoteBubble from './notes/NoteBubble';
import NoteComposer from './notes/NoteComposer';
import { useBack, type ScreenProps } from './routing';
import { useIsWatched } from './useIsWatched';

function Thread({ childId }: { childId: string }) {
  const t = useNotesWords();
  const isParent = useMe().role === 'parent';
  const child = useDay(childId, useToday()).data?.child;
  const thread = useNotes(childId);
  const notes = useWithUnsent(childId, thread.data ?? []);
  const newestOfTheirs = thread.data?.find((note) => note.fromParent !== isParent);
  useMarkNotesRead(childId, useIsWatched() ? newestOfTheirs?.id : undefined);
  return (
    <Page
      scroll={false}
      header={
        <PageHeader title={t('title')} eyebrow={child && fullName(child)} onBack={useBack()} />
      }
      footer={thread.error?.status !== 404 && <NoteComposer childId={childId} />}
    >
      {notes.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={notes}
          keyExtractor={(note) => note.authorId + note.clientId}
          renderItem={({ item, index }) => <NoteBubble note={item} previous={notes[index + 1]} />}
          onEndReached={thread.loadMore}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
        />
      ) : (
        <QueryView query={thread}>
          {() => (
            <EmptyState
              icon="note-text"
              title={t('emptyTitle')}
              text={t(isParent ? 'emptyForParent' : 'emptyForStaff')}
            />
          )}
        </QueryView>
      )}
    </Page>
  );
}

export default function NotesScreen({ route }: ScreenProps<'Notes'>) {
  const t = useNotesWords();
  const goBack = useBack();
  const chosen = useChosenChild();
  const childId = route.params?.childId ?? chosen?.id;
  if (childId) return <Thread key={childId} childId={childId} />;
  return (
    <Page>
      <PageHeader title={t('title')} onBack={goBack} />
      <NoChildLinked />
    </Page>
  );
}
