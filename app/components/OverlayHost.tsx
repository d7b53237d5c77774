import { useEffect, useId } from 'react';
import Dialog from './Dialog';
import { useOverlays } from './overlays';
import Toast from './Toast';

/**
 * Shows `confirm` and `toast`. The app mounts one and each open modal another, because iOS presents
 * only from the topmost modal. The last one mounted does the showing.
 */
export default function OverlayHost() {
  const id = useId();
  const { question, message, hosts } = useOverlays();
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {message && <Toast {...message} atTop={hosts.length > 1} />}
      {question && <Dialog {...question} />}
    </>
  );
}
