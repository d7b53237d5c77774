import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import { useMediaWords } from '../../i18n/words/media';
import { useAlbum } from '../../queries/albums';
import { useChosenGroupId } from '../../stores/chosenGroup';
import { useBack, type ScreenProps } from '../common/routing';
import UploadForm from './upload/UploadForm';

export default function UploadScreen({ route }: ScreenProps<'Upload'>) {
  const [t, back, chosenId] = [useMediaWords(), useBack(), useChosenGroupId()];
  const { albumId, groupId = chosenId ?? null } = route.params ?? {};
  const album = useAlbum(albumId);
  if (!albumId) return <UploadForm groupId={groupId} />;
  if (album.data) return <UploadForm groupId={album.data.groupId} fixedAlbum={album.data} />;
  return (
    <Page>
      <PageHeader title={t('add')} onBack={back} />
      <QueryView query={album}>{() => null}</QueryView>
    </Page>
  );
}
