import type { Pairing } from '@kp/contract/api/chat';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Avatar from '../../components/Avatar';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import { useChatWords } from '../../i18n/words/chat';
import { useKitWords } from '../../i18n/words/kit';
import { useContacts, useStartConversation } from '../../queries/chat';
import { useMe } from '../../stores/session';
import { useOtherSide } from './chat/useOtherSide';
import { useBack } from './routing';

export default function NewConversationScreen() {
  const t = useChatWords();
  const kit = useKitWords();
  const navigation = useNavigation();
  const offline = useOffline();
  const { role } = useMe();
  const otherSide = useOtherSide();
  const [search, setSearch] = useState('');
  const contacts = useContacts(search.trim());
  const start = useStartConversation();

  const handleChoose = ({ childId, parentId, teacherId }: Pairing) =>
    start.mutate(
      { body: { childId, parentId, teacherId } },
      {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('Conversation', { conversationId: id })),
        onError: (error) => toast(error.message, { failed: true }),
      },
    );

  const renderItem = (pairing: Pairing) => {
    const { name, about } = otherSide(pairing);
    return (
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={about}
        disabled={offline}
        onPress={() => handleChoose(pairing)}
      />
    );
  };

  return (
    <Page
      scroll={false}
      header={
        <>
          <PageHeader title={t('start')} onBack={useBack()} />
          {role !== 'parent' && (
            <SearchField value={search} onChange={setSearch} placeholder={t('searchContacts')} />
          )}
        </>
      }
    >
      <PagedList
        query={contacts}
        keyOf={({ childId, parentId, teacherId }) => `${childId} ${parentId} ${teacherId}`}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="magnify"
            hue="gray"
            title={search ? kit('nothingFound') : t('noContacts')}
          />
        }
      />
    </Page>
  );
}
