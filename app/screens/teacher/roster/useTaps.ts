import type { RosterChild, TapResult } from '@kp/contract/api/attendance';
import type { Tap } from '@kp/contract/rules/attendance';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useOffline } from '../../../components/connection';
import { toast } from '../../../components/overlays';
import { useKitWords } from '../../../i18n/words/kit';
import { useRosterWords } from '../../../i18n/words/roster';
import { acknowledgeNotice, useTap, useUndoTap } from '../../../queries/roster';
import { showFailure } from '../questions';
import { firstNamesOf } from './rosterText';

const seenOf = (childId: string, attendance: RosterChild['attendance']) => ({
  childId,
  seen: attendance?.revision ?? null,
});

/** One-tap attendance. Each tap is answered by a toast that can take it back. */
export function useTaps(date: CalendarDate) {
  const t = useRosterWords();
  const tapping = useTap();
  const undoing = useUndoTap();

  const tellStale = (children: RosterChild[], { stale }: TapResult) =>
    t('stale', { names: firstNamesOf(children.filter(({ id }) => stale.includes(id))) });

  async function undo(children: RosterChild[], { changed }: TapResult) {
    const seen = changed.map(({ childId, attendance }) => seenOf(childId, attendance));
    const result = await undoing.mutateAsync({ body: { date, children: seen } });
    const failed = result.stale.length > 0;
    toast(failed ? tellStale(children, result) : t('undone'), { failed });
  }

  async function send(tap: Tap, children: RosterChild[], pickedUpBy?: string) {
    const seen = children.map(({ id, attendance }) => seenOf(id, attendance));
    const result = await tapping.mutateAsync({ body: { date, tap, pickedUpBy, children: seen } });
    const count = result.changed.length;
    if (count === 0) return toast(tellStale(children, result));
    if (tap === 'excused') children.forEach((child) => acknowledgeNotice(child, child.away));
    const text =
      children.length > 1
        ? t('marked', { count })
        : t(`${tap}Done`, { name: firstNamesOf(children) });
    const onPress = () => void undo(children, result).catch(showFailure);
    toast(text, { action: { label: useKitWords.t('undo'), onPress } });
  }

  return {
    tap: (...args: Parameters<typeof send>) => void send(...args).catch(showFailure),
    /** For the buttons that tap. */
    state: { busy: tapping.isPending, disabled: useOffline() },
  };
}
