// What a teacher is asked before a save. Declining throws, so the form stays open.
import type { CareConflicts } from '@kp/contract/api/care';
import { isLaterToday } from '@kp/contract/rules/attendance';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';
import { confirm, toast, type Question } from '../../components/overlays';
import { localNow } from '../../i18n';
import { useCareEntryWords } from '../../i18n/words/careEntry';
import { useRosterWords } from '../../i18n/words/roster';
import { hasCode } from '../../services/ApiError';

const { t } = useRosterWords;

export const showFailure = (error: Error) => toast(error.message, { failed: true });

export async function insistOn(question: Question) {
  if (!(await confirm(question))) throw new Error(t('notSaved'));
}

export async function askIfLater(date: CalendarDate, ...times: (ClockTime | null | undefined)[]) {
  const now = localNow();
  const time = times.find((typed) => typed && isLaterToday(date, typed, now));
  if (!time) return;
  await insistOn({
    icon: 'clock-alert-outline',
    title: t('laterTitle'),
    message: t('laterText', { time, now: now.time }),
    confirmLabel: t('laterConfirm'),
  });
}

/** Saves, and when something stands in the way, names it and offers to replace it. */
export async function offeringToReplace(save: (conflicts: CareConflicts['conflicts']) => unknown) {
  try {
    await save([]);
  } catch (error) {
    if (!hasCode(error, 'meal_recorded', 'nap_overlaps', 'nap_running')) throw error;
    const words = useCareEntryWords.t;
    const { conflicts } = error.details as CareConflicts;
    const more =
      conflicts.length > 1 ? `\n${words('replaceMore', { count: conflicts.length - 1 })}` : '';
    const question = { title: words('replaceTitle'), message: error.message + more };
    if (!(await confirm({ ...question, icon: 'swap-horizontal', confirmLabel: words('replace') })))
      throw error;
    await save(conflicts);
  }
}
