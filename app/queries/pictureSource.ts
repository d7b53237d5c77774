import type { PictureSize } from '@kp/contract/rules/media';
import type { ImageSource } from 'expo-image';
import { untilNextContact } from '../services/account';
import { sourceWith } from '../services/files/source';
import { freshAccessToken } from '../services/session';
import { useSession } from '../stores/session';

export type PictureSource = { source: ImageSource | null; onError?: () => void };

/** The phone's image cache is keyed by the picture, so a new token costs no new download. */
export function usePictureSource(publicId: string, size: PictureSize): PictureSource {
  const token = useSession((session) => session.accessToken);
  return {
    source: token
      ? { ...sourceWith(token, publicId, size), cacheKey: `${publicId}.${size}` }
      : null,
    // An old token is the usual cause. A new one changes the source, which loads it again.
    onError: () => void freshAccessToken().catch(untilNextContact),
  };
}
