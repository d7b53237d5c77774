import type { Branch } from '@kp/contract/api/catalogue';
import { CATALOGUE_LIMITS } from '@kp/contract/rules/catalogue';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { useOffline } from '../../../components/connection';
import Grid from '../../../components/Grid';
import { confirm } from '../../../components/overlays';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Touchable from '../../../components/Touchable';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useKitWords } from '../../../i18n/words/kit';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import { chooseFiles, type PickedFile } from '../../common/files/chooseFiles';
import PrivatePicture from '../../common/files/PrivatePicture';
import AddHeading from './AddHeading';
import { reportFailure } from './reportFailure';

/** Sends photos one by one, so that they keep their order. Those that fail are kept for another try. */
function useUploads(id: string) {
  const add = useCatalogueWrite('POST /branches/:id/photos');
  const [progress, setProgress] = useState<{ place: number; total: number }>();
  const [failed, setFailed] = useState<{ file: PickedFile; reason: string }[]>([]);
  async function upload(files: PickedFile[]) {
    setFailed([]);
    for (const [index, file] of files.entries()) {
      setProgress({ place: index + 1, total: files.length });
      await add
        .mutateAsync({ params: { id }, form: {}, file })
        .catch(({ message }: Error) =>
          setFailed((others) => [...others, { file, reason: `${file.name}: ${message}` }]),
        );
    }
    setProgress(undefined);
  }
  return { upload, progress, failed };
}

export default function PhotoSection({ branch: { id, photos } }: { branch: Branch }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const kit = useKitWords();
  const offline = useOffline();
  const { upload, progress, failed } = useUploads(id);
  const reorder = useCatalogueWrite('PUT /branches/:id/photos');
  const remove = useCatalogueWrite('DELETE /branches/:id/photos/:photoId');
  const [photoId, setPhotoId] = useState('');
  const ids = photos.map((photo) => photo.id);
  const place = ids.indexOf(photoId);
  const room = CATALOGUE_LIMITS.photos - photos.length;
  const nameOf = (index: number) => words('photo', { place: index + 1, total: photos.length });

  const moves = [
    { value: 0, label: t('makeCover'), icon: 'star', shown: place > 0 },
    { value: place - 1, label: t('earlier'), icon: 'arrow-left', shown: place > 1 },
    { value: place + 1, label: t('later'), icon: 'arrow-right', shown: place < photos.length - 1 },
    { value: 'remove', label: t('removePhoto'), icon: 'delete', hue: 'red', shown: true },
  ] as const;
  const handleChoose = async (choice: number | 'remove') => {
    if (choice !== 'remove') {
      const others = ids.filter((other) => other !== photoId);
      reorder.mutate(
        {
          params: { id },
          body: { ids: [...others.slice(0, choice), photoId, ...others.slice(choice)] },
        },
        reportFailure,
      );
    } else if (
      await confirm({
        title: t('removePhotoTitle'),
        confirmLabel: t('removePhoto'),
        danger: true,
        icon: 'delete',
      })
    ) {
      remove.mutate({ params: { id, photoId } }, reportFailure);
    }
  };

  return (
    <>
      <AddHeading
        title={`${words('photos')} ${photos.length}/${CATALOGUE_LIMITS.photos}`}
        addLabel={t('addPhotos')}
        hint={t('photosHint')}
        busy={room <= 0 || Boolean(progress)}
        onAdd={async () => upload(await chooseFiles({ source: 'library', limit: room }))}
      />
      {progress && (
        <ProgressBar
          label={t('uploading', progress)}
          value={(progress.place - 0.5) / progress.total}
        />
      )}
      {failed.length > 0 && !progress && (
        <Banner
          hue="red"
          text={failed.map(({ reason }) => reason).join('\n')}
          action={{ label: kit('retry'), onPress: () => upload(failed.map(({ file }) => file)) }}
        />
      )}
      <Grid cellWidth={130} minColumns={2}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={nameOf(index)}
            disabled={offline || reorder.isPending}
            className="aspect-[1.6] overflow-hidden rounded-xl"
            onPress={() => setPhotoId(photo.id)}
          >
            <PrivatePicture publicId={photo.id} thumbhash={photo.thumbhash} />
            {index === 0 && (
              <View className="m-1.5">
                <Pill hue="amber" icon="star" label={t('cover')} />
              </View>
            )}
          </Touchable>
        ))}
      </Grid>
      <ChoiceSheet<number | 'remove'>
        visible={place >= 0}
        title={nameOf(place)}
        options={moves.filter((move) => move.shown)}
        onChoose={handleChoose}
        onClose={() => setPhotoId('')}
      />
    </>
  );
}
