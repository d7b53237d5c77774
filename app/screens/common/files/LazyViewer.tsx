import { useEffect } from 'react';
import { toast } from '../../../components/overlays';
import { useKitWords } from '../../../i18n/words/kit';
import { useLoaded } from '../deferred';
import type { Viewed, ViewerProps } from './viewed';

export const loadViewer = () => import('./Viewer');

/** The full-screen viewer, open while mounted. Its heavy libraries load only now. */
export default function LazyViewer<Item extends Viewed>(props: ViewerProps<Item>) {
  const { value: Viewer, failed } = useLoaded(loadViewer);
  const { onClose } = props;
  useEffect(() => {
    if (!failed) return;
    toast(useKitWords.t('loadFailed'), { failed: true });
    onClose();
  }, [failed, onClose]);
  return Viewer ? <Viewer {...props} /> : null;
}
