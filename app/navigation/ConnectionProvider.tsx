import { useMemo, type ReactNode } from 'react';
import { ConnectionContext } from '../components/connection';
import { useFormat } from '../i18n';
import { useClock } from '../i18n/clock';
import { lastUpdateMs } from '../queries/offlineCache';
import { useIsOffline } from '../services/connection';

/** Tells the kit, which knows no server, whether it is offline and since when. */
export default function ConnectionProvider({ children }: { children: ReactNode }) {
  const offline = useIsOffline();
  const format = useFormat();
  const connection = useMemo(() => {
    const updatedMs = offline ? lastUpdateMs() : 0;
    const updatedAt = updatedMs ? format.moment(updatedMs + useClock.getState().skewMs) : undefined;
    return { offline, updatedAt };
  }, [offline, format]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}
