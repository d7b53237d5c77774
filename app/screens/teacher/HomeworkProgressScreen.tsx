import type { HomeworkDetail } from '@kp/contract/api/homework';
import { DONE_STATES } from '@kp/contract/rules/homework';
import { listedName } from '@kp/contract/rules/namesakes';
import { useState } from 'react';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import IconButton from '../../components/IconButton';
import { confirm } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useKitWords } from '../../i18n/words/kit';
import { useLearningWords } from '../../i18n/words/learning';
import { useChangeTask, useRemoveTask, useSetTaskState, useTask } from '../../queries/homework';
import TaskText from '../common/homework/TaskText';
import { toastFailure } from '../common/homework/toastFailure';
import { useStateLook } from '../common/homework/useStateLook';
import { useBack, type ScreenProps } from '../common/routing';
import AttachmentEditor from './learning/AttachmentEditor';
import TaskForm from './learning/TaskForm';

function Progress({ task }: { task: HomeworkDetail }) {
  const t = useLearningWords();
  const kit = useKitWords();
  const offline = useOffline();
  const lookOf = useStateLook();
  const setState = useSetTaskState();
  return (
    <RowGroup>
      {task.statuses.map(({ childId, state, ...child }) => {
        const { icon, hue, label } = lookOf(state, task.dueDate);
        const name = listedName(child);
        const isConfirmed = state === 'confirmed';
        const params = { id: childId, homeworkId: task.id };
        const body = { state: isConfirmed ? 'assigned' : 'confirmed' } as const;
        const button = (
          <Button
            compact
            label={isConfirmed ? kit('undo') : t('confirm')}
            spokenLabel={t(isConfirmed ? 'undoFor' : 'confirmFor', { name })}
            variant={state === 'doneAtHome' ? 'primary' : 'secondary'}
            disabled={offline}
            onPress={() => setState.mutate({ params, body }, toastFailure)}
          />
        );
        return (
          <Row key={childId} icon={icon} hue={hue} title={name} subtitle={label} action={button} />
        );
      })}
    </RowGroup>
  );
}

export default function HomeworkProgressScreen({ route }: ScreenProps<'HomeworkProgress'>) {
  const params = { id: route.params.homeworkId };
  const t = useLearningWords();
  const offline = useOffline();
  const back = useBack();
  const query = useTask(params.id);
  const change = useChangeTask();
  const remove = useRemoveTask();
  const [editing, setEditing] = useState(false);
  const done = query.data?.statuses.filter(({ state }) => DONE_STATES.includes(state)).length ?? 0;

  async function handleRemove() {
    const question = {
      title: t('removeTask'),
      message: t('removeTaskText'),
      confirmLabel: t('remove'),
    };
    if (await confirm({ ...question, danger: true }))
      remove.mutate({ params }, { ...toastFailure, onSuccess: () => back?.() });
  }

  return (
    <Page onRefresh={query.refetch}>
      <PageHeader
        title={t('homework')}
        onBack={back}
        right={
          <IconButton
            icon="pencil"
            label={t('editTask')}
            disabled={offline || !query.data}
            onPress={() => setEditing(true)}
          />
        }
      />
      <QueryView query={query}>
        {(task) => (
          <>
            <TaskText task={task} />
            <AttachmentEditor task={task} />
            <SectionHeading
              title={t('children')}
              right={<Pill hue="blue" label={t('doneOf', { done, given: task.statuses.length })} />}
            />
            <Progress task={task} />
            {done === 0 && (
              <Button
                variant="danger"
                label={t('removeTask')}
                disabled={offline}
                onPress={handleRemove}
              />
            )}
            {editing && (
              <TaskForm
                task={task}
                onClose={() => setEditing(false)}
                onSave={(body) => change.mutateAsync({ params, body })}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
