import { newAlbum, type Album } from '@kp/contract/api/media';
import { FormChoice, FormSheet, FormText, useSchemaForm } from '../../../components/form';
import { useMediaWords } from '../../../i18n/words/media';
import { useCreateAlbum } from '../../../queries/albums';
import { useTaggable } from '../../common/albums/useTaggable';

type Props = { groupId: string; onCreated: (album: Album) => void; onClose: () => void };

export default function NewAlbumSheet({ groupId, onCreated, onClose }: Props) {
  const t = useMediaWords();
  const create = useCreateAlbum();
  const form = useSchemaForm(newAlbum, { title: '', childId: '' });
  const children = useTaggable(groupId).data ?? [];
  const owners = [{ id: '', name: t('wholeGroup') }, ...children];
  return (
    <FormSheet
      visible
      form={form}
      title={t('newAlbum')}
      onClose={onClose}
      onSubmit={async ({ title, childId }) => {
        const body = childId ? { title, childId } : { title, groupId };
        onCreated(await create.mutateAsync({ body }));
      }}
    >
      <FormText form={form} name="title" label={t('albumTitle')} />
      <FormChoice
        form={form}
        name="childId"
        label={t('albumFor')}
        options={owners.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
