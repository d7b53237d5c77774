import { useFormat } from '../../i18n';
import { useMediaWords } from '../../i18n/words/media';
import { useChildAlbums } from '../../queries/albums';
import { useChosenChild } from '../../stores/chosenChild';
import type { TileStatus } from '../common/extensions';

export default function useAlbumsTile(): TileStatus {
  const [t, format] = [useMediaWords(), useFormat()];
  const albums = useChildAlbums(useChosenChild()?.id).data;
  if (!albums) return {};
  if (!albums[0]) return { subtitle: t('noAlbums') };
  return { subtitle: t('latest', { day: format.day(format.dateOf(albums[0].updatedAt)) }) };
}
