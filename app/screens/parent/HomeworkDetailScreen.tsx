import type { HomeworkDetail } from '@kp/contract/api/homework';
import { Fragment } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SectionHeading from '../../components/SectionHeading';
import { useLearningWords } from '../../i18n/words/learning';
import { useSetTaskState, useTask } from '../../queries/homework';
import Attachments from '../common/homework/Attachments';
import TaskText from '../common/homework/TaskText';
import { toastFailure } from '../common/homework/toastFailure';
import { useStateLook } from '../common/homework/useStateLook';
import { useBack, type ScreenProps } from '../common/routing';

/** Siblings in one group share a task, and each has a state of their own. */
function States({ task }: { task: HomeworkDetail }) {
  const t = useLearningWords();
  const offline = useOffline();
  const lookOf = useStateLook();
  const setState = useSetTaskState();
  return task.statuses.map(({ childId, firstName, state }) => {
    const { icon, hue, label } = lookOf(state, task.dueDate);
    const isDone = state === 'doneAtHome';
    const params = { id: childId, homeworkId: task.id };
    const body = { state: isDone ? 'assigned' : 'doneAtHome' } as const;
    return (
      <Fragment key={childId}>
        <Banner icon={icon} hue={hue} title={`${firstName} · ${label}`} text={t(`${state}Text`)} />
        {state !== 'confirmed' && (
          <Button
            label={t(isDone ? 'markUndone' : 'markDone')}
            variant={isDone ? 'secondary' : 'primary'}
            disabled={offline}
            busy={setState.isPending}
            onPress={() => setState.mutate({ params, body }, toastFailure)}
          />
        )}
      </Fragment>
    );
  });
}

export default function HomeworkDetailScreen({ route }: ScreenProps<'HomeworkDetail'>) {
  const t = useLearningWords();
  const query = useTask(route.params.homeworkId);
  return (
    <Page onRefresh={query.refetch}>
      <PageHeader title={t('homework')} onBack={useBack()} />
      <QueryView query={query}>
        {(task) => (
          <>
            <TaskText task={task} />
            <States task={task} />
            {task.attachments.length > 0 && <SectionHeading title={t('attachments')} />}
            <Attachments files={task.attachments} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
