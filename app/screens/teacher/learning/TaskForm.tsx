import { homeworkFields, type HomeworkDetail } from '@kp/contract/api/homework';
import { HOMEWORK_BODY_LIMIT } from '@kp/contract/rules/homework';
import { shiftDate } from '@kp/contract/rules/time';
import type { z } from 'zod';
import { FormDate, FormSheet, FormText, useSchemaForm } from '../../../components/form';
import { today } from '../../../i18n';
import { useLearningWords } from '../../../i18n/words/learning';

type Props = {
  task?: HomeworkDetail;
  onSave: (values: z.output<typeof homeworkFields>) => Promise<unknown>;
  onClose: () => void;
};

export default function TaskForm({ task, onSave, onClose }: Props) {
  const t = useLearningWords();
  const { title = '', body = '', dueDate = shiftDate(today(), 1) } = task ?? {};
  const form = useSchemaForm(homeworkFields, { title, body, dueDate });
  return (
    <FormSheet
      visible
      form={form}
      title={t(task ? 'editTask' : 'newTask')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <FormText form={form} name="title" label={t('title')} />
      <FormText form={form} name="body" label={t('body')} multiline limit={HOMEWORK_BODY_LIMIT} />
      <FormDate form={form} name="dueDate" label={t('dueDate')} />
    </FormSheet>
  );
}
