import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useFormat } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useCreateTask, useGroupHomework } from '../../queries/homework';
import { useMe } from '../../stores/session';
import { useBack, type ScreenProps } from '../common/routing';
import TaskForm from './learning/TaskForm';

export default function GroupHomeworkScreen({ route }: ScreenProps<'GroupHomework'>) {
  const { groupId } = route.params;
  const t = useLearningWords();
  const format = useFormat();
  const navigation = useNavigation();
  const offline = useOffline();
  const group = useMe().groups.find(({ id }) => id === groupId);
  const list = useGroupHomework(groupId);
  const create = useCreateTask();
  // Set while the form is open, so that saving again after a lost reply makes no second task.
  const [clientId, setClientId] = useState<string>();
  const open = (homeworkId: string) => navigation.navigate('HomeworkProgress', { homeworkId });

  return (
    <Page
      scroll={false}
      header={<PageHeader title={t('homework')} eyebrow={group?.name} onBack={useBack()} />}
      footer={
        <Button
          icon="plus"
          label={t('newTask')}
          disabled={offline}
          onPress={() => setClientId(randomUUID())}
        />
      }
    >
      <PagedList
        query={list}
        empty={
          <EmptyState
            icon="book-open-variant"
            hue="blue"
            title={t('noTasks')}
            text={t('noTasksText')}
          />
        }
        renderItem={({ id, title, dueDate, given, doneAtHome, confirmed }) => (
          <Row
            icon="book-open-variant"
            hue="blue"
            title={title}
            subtitle={t('due', { day: format.relativeDay(dueDate) })}
            onPress={() => open(id)}
          >
            <Pill hue="gray" label={t('doneOf', { done: doneAtHome + confirmed, given })} />
            {doneAtHome > 0 && <Pill hue="amber" label={t('toConfirm', { total: doneAtHome })} />}
          </Row>
        )}
      />
      {clientId && (
        <TaskForm
          onClose={() => setClientId(undefined)}
          onSave={async (values) =>
            open((await create.mutateAsync({ body: { ...values, groupId, clientId } })).id)
          }
        />
      )}
    </Page>
  );
}
