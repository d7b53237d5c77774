import type { PictureSize } from '@kp/contract/rules/media';
import { useQuery } from '@tanstack/react-query';
import { requestBytes } from '../services/api';
import { fileCall } from '../services/files/source';
import { queryClient } from './client';
import type { PictureSource } from './pictureSource';

const ROUTE = 'GET /files/:publicId';
const KEPT_UNSEEN_MS = 5 * 60_000;

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === ROUTE) URL.revokeObjectURL(query.state.data);
});

/** An `<img>` sends no token, so the bytes are fetched and kept in memory, and go at sign-out. */
export function usePictureSource(publicId: string, size: PictureSize): PictureSource {
  const call = fileCall(publicId, size);
  const { data } = useQuery({
    queryKey: [ROUTE, call],
    queryFn: async () => URL.createObjectURL(new Blob([await requestBytes(ROUTE, call)])),
    staleTime: 'static',
    gcTime: KEPT_UNSEEN_MS,
    meta: { stored: false },
  });
  return { source: data ? { uri: data } : null };
}
