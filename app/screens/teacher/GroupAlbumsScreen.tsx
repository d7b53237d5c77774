import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useMediaWords } from '../../i18n/words/media';
import { useGroupAlbums } from '../../queries/albums';
import { useChosenGroupId } from '../../stores/chosenGroup';
import { useMe } from '../../stores/session';
import AddButton from '../common/albums/AddButton';
import AlbumGrid from '../common/albums/AlbumGrid';
import UploadTray from '../common/albums/UploadTray';
import { useBack, type ScreenProps } from '../common/routing';
import GroupChooser from './roster/GroupChooser';
import NewAlbumSheet from './upload/NewAlbumSheet';

const LOOK = { icon: 'image-multiple', hue: 'pink' } as const;

export default function GroupAlbumsScreen({ route }: ScreenProps<'GroupAlbums'>) {
  const [t, offline] = [useMediaWords(), useOffline()];
  const navigation = useNavigation();
  const { groups } = useMe();
  const chosenId = useChosenGroupId();
  const groupId = route.params?.groupId ?? chosenId;
  const group = groups.find(({ id }) => id === groupId);
  const albums = useGroupAlbums(group?.id);
  const [creating, setCreating] = useState(false);

  const header = (
    <>
      <GroupChooser
        groups={groups}
        value={groupId}
        onChoose={(id) => navigation.setParams({ groupId: id })}
      />
      <UploadTray />
    </>
  );
  return (
    <Page scroll={false} footer={group && <AddButton groupId={group.id} />}>
      <PageHeader
        title={t('title')}
        eyebrow={group?.name}
        onBack={useBack()}
        right={
          <IconButton
            icon="folder-plus"
            label={t('newAlbum')}
            disabled={offline || !group}
            onPress={() => setCreating(true)}
          />
        }
      />
      {group ? (
        <AlbumGrid
          query={albums}
          header={header}
          empty={<EmptyState {...LOOK} title={t('noAlbums')} text={t('noAlbumsForStaff')} />}
        />
      ) : (
        <EmptyState {...LOOK} title={t('noGroups')} />
      )}
      {group && creating && (
        <NewAlbumSheet
          groupId={group.id}
          onClose={() => setCreating(false)}
          onCreated={({ id }) => navigation.navigate('Album', { albumId: id })}
        />
      )}
    </Page>
  );
}
