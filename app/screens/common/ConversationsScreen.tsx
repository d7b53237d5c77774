import type { ConversationRow } from '@kp/contract/api/chat';
import { sideOf } from '@kp/contract/rules/chat';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat, useToday } from '../../i18n';
import { useChatWords } from '../../i18n/words/chat';
import { useShellWords } from '../../i18n/words/shell';
import { useConversations } from '../../queries/chat';
import { useMe } from '../../stores/session';
import { useOtherSide } from './chat/useOtherSide';
import { useBack } from './routing';

function ConversationItem({ conversation }: { conversation: ConversationRow }) {
  const { id, last, updatedAt, unreadCount } = conversation;
  const t = useChatWords();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { role } = useMe();
  const { name, about } = useOtherSide()(conversation);
  const text = last?.imageId ? t('photo') : (last?.text ?? '');
  const date = format.dateOf(updatedAt);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={last?.side === sideOf(role) ? t('mine', { text }) : text}
      lines={1}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      trailing={
        <View className="items-end gap-1">
          <Text variant="small" tone="muted">
            {date === today ? format.time(updatedAt) : format.day(date, 'short')}
          </Text>
          {unreadCount > 0 && <Pill hue="red" label={t('unread', { total: unreadCount })} />}
        </View>
      }
    >
      <Pill label={about} />
    </Row>
  );
}

export default function ConversationsScreen() {
  const t = useChatWords();
  const shell = useShellWords();
  const navigation = useNavigation();
  const { role } = useMe();
  const conversations = useConversations();
  const start = { label: t('start'), onPress: () => navigation.navigate('NewConversation') };
  return (
    <Page
      scroll={false}
      header={
        <PageHeader
          title={shell('Conversations')}
          onBack={useBack()}
          right={<IconButton {...start} icon="message-plus" variant="primary" />}
        />
      }
    >
      <PagedList
        query={conversations}
        renderItem={(conversation) => <ConversationItem conversation={conversation} />}
        empty={
          <EmptyState
            icon="message-text"
            hue="blue"
            title={t('emptyTitle')}
            text={t(role === 'parent' ? 'emptyParent' : 'emptyStaff')}
            action={start}
          />
        }
      />
    </Page>
  );
}
