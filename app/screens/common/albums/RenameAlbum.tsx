import { albumName, type Album } from '@kp/contract/api/media';
import { useState } from 'react';
import { useOffline } from '../../../components/connection';
import { FormSheet, FormText, useSchemaForm } from '../../../components/form';
import IconButton from '../../../components/IconButton';
import { useMediaWords } from '../../../i18n/words/media';
import { useRenameAlbum } from '../../../queries/albums';

function NameSheet({ album, onClose }: { album: Album; onClose: () => void }) {
  const t = useMediaWords();
  const rename = useRenameAlbum();
  const form = useSchemaForm(albumName, { title: album.title });
  return (
    <FormSheet
      visible
      form={form}
      title={t('rename')}
      onClose={onClose}
      onSubmit={(body) => rename.mutateAsync({ params: { id: album.id }, body })}
    >
      <FormText form={form} name="title" label={t('albumTitle')} />
    </FormSheet>
  );
}

export default function RenameAlbum({ album }: { album: Album }) {
  const t = useMediaWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil"
        label={t('rename')}
        disabled={useOffline()}
        onPress={() => setOpen(true)}
      />
      {open && <NameSheet album={album} onClose={() => setOpen(false)} />}
    </>
  );
}
