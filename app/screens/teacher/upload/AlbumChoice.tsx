import type { Album } from '@kp/contract/api/media';
import { useState } from 'react';
import SelectField from '../../../components/fields/SelectField';
import { useToday } from '../../../i18n';
import { useMediaWords } from '../../../i18n/words/media';
import { useGroupAlbums } from '../../../queries/albums';
import { useAlbumTitle } from '../../common/albums/useAlbumTitle';
import NewAlbumSheet from './NewAlbumSheet';

type Props = {
  groupId: string;
  /** Null is the group's album for today, which need not exist yet. */
  value: Album | null;
  onChange: (album: Album | null) => void;
};

export default function AlbumChoice({ groupId, value, onChange }: Props) {
  const [t, titleOf, today] = [useMediaWords(), useAlbumTitle(), useToday()];
  const recent = useGroupAlbums(groupId).data ?? [];
  const [creating, setCreating] = useState(false);
  const others = recent.filter(({ id, date }) => date !== today && id !== value?.id);
  const albums = value ? [value, ...others] : others;
  return (
    <>
      <SelectField
        label={t('album')}
        value={value?.id ?? 'today'}
        options={[
          { value: 'today', label: t('todaysAlbum'), icon: 'calendar-today', hue: 'pink' },
          { value: 'new', label: t('newAlbum'), icon: 'folder-plus', hue: 'pink' },
          ...albums.map((album) => ({ value: album.id, label: titleOf(album) })),
        ]}
        onChange={(choice) => {
          if (choice === 'new') setCreating(true);
          else onChange(albums.find(({ id }) => id === choice) ?? null);
        }}
      />
      {creating && (
        <NewAlbumSheet groupId={groupId} onCreated={onChange} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
