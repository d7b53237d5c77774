import type { Announcement } from '@kp/contract/api/announcements';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useAnnouncementWords } from '../../i18n/words/announcements';
import { useAnnouncements } from '../../queries/announcements';
import { useMe } from '../../stores/session';
import AnnouncementMarks from './announcements/AnnouncementMarks';
import { useBack, useOpenRoute } from './routing';

export default function AnnouncementListScreen() {
  const t = useAnnouncementWords();
  const format = useFormat();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const offline = useOffline();
  const { role } = useMe();
  const announcements = useAnnouncements();

  const renderItem = (item: Announcement) => (
    <Card onPress={() => navigation.navigate('Announcement', { announcementId: item.id })}>
      <AnnouncementMarks announcement={item} />
      <Text variant="subheading">{format.text(item.title)}</Text>
      <Text tone="soft" numberOfLines={2}>
        {format.text(item.body)}
      </Text>
      <Text variant="caption">{item.authorName}</Text>
    </Card>
  );

  return (
    <Page
      scroll={false}
      header={<PageHeader title={t('list')} onBack={useBack()} />}
      footer={
        role !== 'parent' && (
          <Button
            label={t('add')}
            icon="plus"
            disabled={offline}
            onPress={() => openRoute(role === 'admin' ? 'Announce' : 'AnnounceToGroup')}
          />
        )
      }
    >
      <PagedList
        spaced
        query={announcements}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="bullhorn"
            hue="violet"
            title={t('emptyTitle')}
            text={t(role === 'parent' ? 'emptyParent' : 'emptyStaff')}
          />
        }
      />
    </Page>
  );
}
