import { useFormat } from '../../../i18n';
import { useLearningWords } from '../../../i18n/words/learning';
import { useChildSubjects } from '../../../queries/grades';
import { useChildHomework } from '../../../queries/homework';
import { useChosenChild } from '../../../stores/chosenChild';
import type { TileStatus } from '../../common/extensions';

export function useHomeworkTile(): TileStatus {
  const t = useLearningWords();
  const format = useFormat();
  const { data = [] } = useChildHomework(useChosenChild()?.id ?? '', 'open');
  const [next] = data;
  return next
    ? { subtitle: t('due', { day: format.relativeDay(next.dueDate) }), badge: data.length }
    : {};
}

export function useGradesTile(): TileStatus {
  const t = useLearningWords();
  const format = useFormat();
  const latest = useChildSubjects(useChosenChild()?.id ?? '').data?.[0];
  return latest
    ? { subtitle: t('gradeOf', { subject: format.text(latest.name), value: latest.value }) }
    : {};
}
