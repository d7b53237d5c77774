import type { RosterChild } from '@kp/contract/api/attendance';
import { useOffline } from '../../../components/connection';
import { toast } from '../../../components/overlays';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { useRosterWords } from '../../../i18n/words/roster';
import { useWakeNaps } from '../../../queries/roster';
import { showFailure } from '../questions';
import { firstNamesOf } from '../roster/rosterText';

/** Ends timers now. The first that the server cannot end is handed to `askForEnd`. */
export function useWake(askForEnd: (child: RosterChild) => void) {
  const t = useCareEntryWords();
  const waking = useWakeNaps();
  async function wake(children: RosterChild[]) {
    const naps = children.flatMap(({ id, nap }) => (nap ? [{ id: nap.id, childId: id }] : []));
    const { woken, needRealEnd } = await waking.mutateAsync({ body: { naps } });
    const unclear = children.find(({ id }) => needRealEnd.includes(id));
    if (unclear) askForEnd(unclear);
    else if (woken.length > 0) toast(t('woken'));
    else toast(useRosterWords.t('stale', { names: firstNamesOf(children) }));
  }
  return {
    wake: (children: RosterChild[]) => void wake(children).catch(showFailure),
    disabled: useOffline() || waking.isPending,
  };
}
