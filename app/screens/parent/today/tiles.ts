import { countMarks, dayTotalsOf } from '@kp/contract/rules/day';
import { monthOf } from '@kp/contract/rules/time';
import { useToday } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import { useTodayWords } from '../../../i18n/words/today';
import { useDay, useMonth } from '../../../queries/day';
import { useChosenChild } from '../../../stores/chosenChild';
import type { TileStatus } from '../../common/extensions';

/** Tiles show only while a child is chosen. */
const useChildId = () => useChosenChild()?.id ?? '';

export function useAttendanceTile(): TileStatus {
  const t = useTodayWords();
  const today = useToday();
  const { data } = useMonth(useChildId(), monthOf(today));
  const { present, absent, excused } = countMarks(data?.days ?? [], today);
  const recorded = present + absent + excused;
  return recorded > 0 ? { subtitle: t('attendedOf', { present, recorded }) } : {};
}

export function useCareTile(): TileStatus {
  const t = useTodayWords();
  const { data } = useDay(useChildId(), useToday());
  const count = dayTotalsOf(data?.timeline ?? []).entries;
  return count > 0 ? { subtitle: t('entries', { count }) } : {};
}

export function useNotesTile(): TileStatus {
  const t = useNotesWords();
  const { data } = useDay(useChildId(), useToday());
  return data?.unreadNote ? { subtitle: t('unread'), badge: '!' } : {};
}
