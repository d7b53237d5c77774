import { useEffect } from 'react';
import { toast } from '../../../components/overlays';
import { useMediaWords } from '../../../i18n/words/media';
import { refreshAlbums } from '../../../queries/albums';
import { mayGo, runUploads, useUploads } from '../../../services/files/uploadQueue';

/** Works the upload queue on whatever screen the teacher goes to, and says how a batch ended. */
export default function UploadRunner() {
  useEffect(
    () =>
      runUploads((arrived) => {
        const { t } = useMediaWords;
        const { queue } = useUploads.getState();
        if (arrived) refreshAlbums();
        if (queue.length === 0) toast(t('uploaded'));
        if (!queue.some((one) => mayGo(one)) && queue.some((one) => one.failure)) {
          toast(t('someFailed'), { failed: true });
        }
      }),
    [],
  );
  return null;
}
