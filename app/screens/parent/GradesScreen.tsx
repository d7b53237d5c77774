import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useFormat } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useChildSubjects } from '../../queries/grades';
import ChildPage from './ChildPage';
import GradeMark from './learning/GradeMark';

function Subjects({ childId }: { childId: string }) {
  const t = useLearningWords();
  const format = useFormat();
  const navigation = useNavigation();
  const list = useChildSubjects(childId);
  if (list.data?.length === 0) {
    return (
      <EmptyState icon="chart-line" hue="violet" title={t('noGrades')} text={t('noGradesText')} />
    );
  }
  return (
    <QueryView query={list}>
      {(subjects) => (
        <RowGroup>
          {subjects.map(({ id, name, value, date }) => (
            <Row
              key={id}
              leading={<GradeMark value={value} />}
              title={format.text(name)}
              subtitle={t('latest', { day: format.relativeDay(date) })}
              onPress={() => navigation.navigate('SubjectGrades', { subjectId: id })}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

export default function GradesScreen() {
  const t = useLearningWords();
  return <ChildPage title={t('grades')}>{(childId) => <Subjects childId={childId} />}</ChildPage>;
}
