import type { Album } from '@kp/contract/api/media';
import { useFormat } from '../../../i18n';

/** A day's album goes by its date until someone names it. */
export function useAlbumTitle() {
  const format = useFormat();
  return ({ title, date }: Album) => title || (date ? format.relativeDay(date) : '');
}
