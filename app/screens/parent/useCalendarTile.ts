import { useFormat } from '../../i18n';
import { useChildEvents } from '../../queries/events';
import { useChosenChild } from '../../stores/chosenChild';
import type { TileStatus } from '../common/extensions';

export default function useCalendarTile(): TileStatus {
  const format = useFormat();
  const next = useChildEvents(useChosenChild()?.id).data?.[0];
  return {
    subtitle:
      next && `${format.text(next.title)} · ${format.relativeDay(format.dateOf(next.startsAt))}`,
  };
}
