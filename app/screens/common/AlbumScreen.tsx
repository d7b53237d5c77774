import type { MediaItem } from '@kp/contract/api/media';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Touchable from '../../components/Touchable';
import { WIDTHS } from '../../config/tokens';
import { useFormat } from '../../i18n';
import { useFileWords } from '../../i18n/words/files';
import { useMediaWords } from '../../i18n/words/media';
import { useAlbum, useAlbumItems, useRemoveAlbum } from '../../queries/albums';
import { useChosenChild } from '../../stores/chosenChild';
import { useMe } from '../../stores/session';
import AddButton from './albums/AddButton';
import ItemControls from './albums/ItemControls';
import PagedGrid from './albums/PagedGrid';
import RenameAlbum from './albums/RenameAlbum';
import TagBadge from './albums/TagBadge';
import UploadTray from './albums/UploadTray';
import { useAlbumTitle } from './albums/useAlbumTitle';
import LazyViewer from './files/LazyViewer';
import Thumbnail from './files/Thumbnail';
import { useBack, type ScreenProps } from './routing';

export default function AlbumScreen({ route: { params } }: ScreenProps<'Album'>) {
  const [t, fileWords, format] = [useMediaWords(), useFileWords(), useFormat()];
  const [me, chosen, titleOf, back] = [useMe(), useChosenChild(), useAlbumTitle(), useBack()];
  const child = me.children.find(({ id }) => id === params.childId) ?? chosen;
  const album = useAlbum(params.albumId).data;
  const items = useAlbumItems(params.albumId, child?.id);
  const removal = useRemoveAlbum();
  const [openAt, setOpenAt] = useState<number | null>(null);
  const columns = useWindowDimensions().width < WIDTHS.column ? 3 : 4;
  const group = me.groups.find(({ id }) => id === album?.groupId);
  const editable = me.role !== 'parent' && (group || album?.childId) ? album : undefined;

  const renderItem = (item: MediaItem, index: number) => {
    const tags = item.childIds.length;
    const label = [
      fileWords(item.type === 'video' ? 'video' : 'photo'),
      format.moment(item.createdAt),
    ];
    if (editable) label.push(tags ? t('tagged', { total: tags }) : t('staffOnly'));
    return (
      <Touchable
        aria-label={label.join(', ')}
        onPress={() => setOpenAt(index)}
        className="aspect-square overflow-hidden bg-fill"
      >
        <Thumbnail item={item} />
        {editable && <TagBadge count={tags} />}
      </Touchable>
    );
  };
  const handleRemove = () =>
    removal.mutate(
      { params: { id: params.albumId } },
      { onSuccess: back, onError: ({ message }) => toast(message, { failed: true }) },
    );

  return (
    <Page scroll={false} footer={editable && <AddButton albumId={editable.id} />}>
      <PageHeader
        title={album ? titleOf(album) : t('album')}
        eyebrow={child?.firstName ?? group?.name}
        onBack={back}
        right={editable && <RenameAlbum album={editable} />}
      />
      <PagedGrid
        query={items}
        columns={columns}
        renderCell={renderItem}
        header={editable && <UploadTray />}
        empty={
          <EmptyState
            icon="image-multiple"
            hue="pink"
            title={t('emptyAlbum')}
            action={editable && { label: t('removeAlbum'), onPress: handleRemove }}
          />
        }
      />
      {openAt !== null && (
        <LazyViewer<MediaItem>
          items={items.data ?? []}
          startAt={openAt}
          onClose={() => setOpenAt(null)}
          onEndReached={items.hasNextPage ? items.loadMore : undefined}
          renderExtra={editable && ((item) => <ItemControls album={editable} item={item} />)}
        />
      )}
    </Page>
  );
}
