import { useQuery } from '@tanstack/react-query';
import { playableSource } from '../services/files/playable';

/** It holds a token, so it is never stored and is made anew for each playing. */
export const usePlayableSource = (publicId: string) =>
  useQuery({
    queryKey: ['video source', publicId],
    queryFn: () => playableSource(publicId),
    staleTime: 'static',
    gcTime: 0,
    meta: { stored: false },
  });
