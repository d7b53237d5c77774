import { useEffect, type ComponentType } from 'react';
import { toast } from '../../../components/overlays';
import { useKitWords } from '../../../i18n/words/kit';
import { useLoaded } from '../deferred';
import type { Viewed, ViewerProps } from './viewed';

const loadViewer = () => import('./Viewer');

/** The full-screen viewer, open while mounted. Its heavy libraries load only now. */
export default function LazyViewer<Item extends Viewed>(props: ViewerProps<Item>) {
  const { value: Viewer, failed } = useLoaded(loadViewer);
  const { onClose } = props;
  useEffect(() => {
    if (!failed) return;
    toast(useKitWords.t('loadFailed'), { failed: true });
    onClose();
  }, [failed, onClose]);
  // Loading a component loses its type parameter.
  const Opened = Viewer as ComponentType<ViewerProps<Item>> | undefined;
  return Opened ? <Opened {...props} /> : null;
}
