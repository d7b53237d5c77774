import type { Message } from '@kp/contract/api/chat';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FlatList } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useChatWords } from '../../i18n/words/chat';
import { useShellWords } from '../../i18n/words/shell';
import { conversationQuery } from '../../queries/chat';
import { messageQueue, type Unsent } from '../../queries/messageQueue';
import { forgetEarlier, useHistory } from '../../queries/messages';
import { SentBubble, UnsentBubble } from './chat/MessageBubble';
import MessageComposer from './chat/MessageComposer';
import { useOtherSideTypes, useReading } from './chat/presence';
import { useOtherSide } from './chat/useOtherSide';
import { useBack, type ScreenProps } from './routing';

const KEEPS_THE_LINE = '\u00a0';

type Line = Message | Unsent;
const instantOf = (line: Line) => ('seq' in line ? line.createdAt : line.writtenAt);

function Thread({ id }: { id: string }) {
  const t = useChatWords();
  const shell = useShellWords();
  const format = useFormat();
  const otherSide = useOtherSide();
  const { data: conversation, error } = useQuery(conversationQuery(id));
  const { query, earlier, hasEarlier } = useHistory(id);
  const typing = useOtherSideTypes(id);
  const messages = query.data?.messages ?? [];
  const unsent = messageQueue
    .useUnsent(id)
    .filter((item) => !messages.some(({ clientId }) => clientId === item.clientId));
  const lines: Line[] = [...messages, ...unsent].reverse();
  const other = conversation && otherSide(conversation);
  const withOffice = conversation?.teacherId === null;
  useReading(id, messages.at(-1)?.seq);
  useEffect(() => () => void forgetEarlier(id), [id]);

  const renderItem = ({ item, index }: { item: Line; index: number }) => {
    const [date, before] = [format.dateOf(instantOf(item)), lines[index + 1]];
    const startsDay = !before || format.dateOf(instantOf(before)) !== date;
    const dayLabel = startsDay ? format.relativeDay(date) : undefined;
    if (!('seq' in item)) return <UnsentBubble item={item} dayLabel={dayLabel} />;
    return (
      <SentBubble
        message={item}
        dayLabel={dayLabel}
        seenSeq={conversation?.seenSeq ?? 0}
        withOffice={withOffice}
      />
    );
  };
  const footer =
    conversation?.open === false ? (
      <Banner hue="gray" icon="lock" text={t('closed')} />
    ) : (
      <>
        <Text variant="caption" aria-live="polite" numberOfLines={1}>
          {typing && other ? t('typing', { name: other.name }) : KEEPS_THE_LINE}
        </Text>
        <MessageComposer conversationId={id} />
      </>
    );

  return (
    <Page
      scroll={false}
      header={
        <PageHeader
          title={other?.name ?? shell('Conversations')}
          eyebrow={other?.about}
          onBack={useBack()}
        />
      }
      footer={error?.status !== 404 && footer}
    >
      {lines.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={lines}
          keyExtractor={(line) => ('seq' in line ? line.id : line.clientId)}
          renderItem={renderItem}
          onEndReached={() =>
            hasEarlier && !earlier.isPending && !earlier.isError && earlier.mutate()
          }
          ListFooterComponent={
            hasEarlier ? (
              <Button
                label={t('earlier')}
                variant="ghost"
                busy={earlier.isPending}
                onPress={() => earlier.mutate()}
              />
            ) : null
          }
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="message-text"
              hue="blue"
              title={t('firstTitle')}
              text={t(withOffice ? 'firstOffice' : 'firstText')}
            />
          )}
        </QueryView>
      )}
    </Page>
  );
}

export default function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  return <Thread key={conversationId} id={conversationId} />;
}
