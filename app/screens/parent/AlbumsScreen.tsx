import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useMediaWords } from '../../i18n/words/media';
import { useChildAlbums } from '../../queries/albums';
import { useChosenChild } from '../../stores/chosenChild';
import AlbumGrid from '../common/albums/AlbumGrid';
import ChildSwitcher from '../common/ChildSwitcher';
import NoChildLinked from '../common/NoChildLinked';
import { useBack } from '../common/routing';

export default function AlbumsScreen() {
  const t = useMediaWords();
  const child = useChosenChild();
  const albums = useChildAlbums(child?.id);
  const empty = (
    <EmptyState
      icon="image-multiple"
      hue="pink"
      title={t('noAlbums')}
      text={t('noAlbumsForFamily')}
    />
  );
  return (
    <Page scroll={false}>
      <PageHeader
        title={t('title')}
        eyebrow={child?.firstName}
        onBack={useBack()}
        right={<ChildSwitcher />}
      />
      {child ? (
        <AlbumGrid key={child.id} query={albums} childId={child.id} empty={empty} />
      ) : (
        <NoChildLinked />
      )}
    </Page>
  );
}
