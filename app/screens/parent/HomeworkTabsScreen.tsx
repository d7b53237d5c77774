import { HOMEWORK_TABS, type HomeworkTab } from '@kp/contract/rules/homework';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Tabs from '../../components/Tabs';
import { useFormat } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useChildHomework } from '../../queries/homework';
import { useStateLook } from '../common/homework/useStateLook';
import ChildPage from './ChildPage';
import ShowMore from './learning/ShowMore';

function Tasks({ childId, tab }: { childId: string; tab: HomeworkTab }) {
  const t = useLearningWords();
  const format = useFormat();
  const navigation = useNavigation();
  const lookOf = useStateLook();
  const list = useChildHomework(childId, tab);
  if (list.data?.length === 0)
    return <EmptyState icon="book-open-variant" hue="blue" title={t(`${tab}Empty`)} />;
  return (
    <QueryView query={list}>
      {(tasks) => (
        <>
          <RowGroup>
            {tasks.map(({ id, title, dueDate, state }) => {
              const { icon, hue, label } = lookOf(state, dueDate);
              return (
                <Row
                  key={id}
                  icon={icon}
                  hue={hue}
                  title={title}
                  subtitle={t('due', { day: format.relativeDay(dueDate) })}
                  onPress={() => navigation.navigate('HomeworkDetail', { homeworkId: id })}
                >
                  {state !== 'assigned' && <Pill hue={hue} label={label} />}
                </Row>
              );
            })}
          </RowGroup>
          <ShowMore list={list} />
        </>
      )}
    </QueryView>
  );
}

export default function HomeworkTabsScreen() {
  const t = useLearningWords();
  const [tab, setTab] = useState<HomeworkTab>('open');
  const options = HOMEWORK_TABS.map((value) => ({ value, label: t(value) }));
  return (
    <ChildPage title={t('homework')}>
      {(childId) => (
        <>
          <Tabs label={t('homework')} options={options} value={tab} onChange={setTab} />
          <Tasks childId={childId} tab={tab} />
        </>
      )}
    </ChildPage>
  );
}
