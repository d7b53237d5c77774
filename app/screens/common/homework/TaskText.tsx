import type { HomeworkDetail } from '@kp/contract/api/homework';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useLearningWords } from '../../../i18n/words/learning';

export default function TaskText({ task }: { task: HomeworkDetail }) {
  const t = useLearningWords();
  const format = useFormat();
  return (
    <Card>
      <Text variant="heading">{task.title}</Text>
      <Text variant="label" tone="blue">
        {t('due', { day: format.relativeDay(task.dueDate) })}
      </Text>
      {task.body !== '' && <Text>{task.body}</Text>}
      <Text variant="caption" tone="muted">
        {[task.author, task.groupName, task.edited && t('edited')].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
