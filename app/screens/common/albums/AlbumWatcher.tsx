import { useEffect } from 'react';
import { refreshAlbums } from '../../../queries/albums';
import { onFrame } from '../../../services/socket';

/** A group photo brings a frame for every child in it, and they are answered together. */
const GATHER_MS = 200;

/** Keeps open albums current. */
export default function AlbumWatcher() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = onFrame('day.changed', () => {
      clearTimeout(timer);
      timer = setTimeout(refreshAlbums, GATHER_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
  return null;
}
