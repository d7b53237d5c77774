import type { Grade } from '@kp/contract/api/grades';
import { chartPoints } from '@kp/contract/rules/grades';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useChildGrades, useChildSubjects } from '../../queries/grades';
import { useLoaded } from '../common/deferred';
import type { ScreenProps } from '../common/routing';
import ChildPage from './ChildPage';
import GradeMark from './learning/GradeMark';
import ShowMore from './learning/ShowMore';

const loadChart = () => import('./learning/GradeChart');

function Trend({ grades }: { grades: Grade[] }) {
  const t = useLearningWords();
  const points = chartPoints(grades);
  const { value: Chart, failed, retry } = useLoaded(points ? loadChart : undefined);
  if (!points)
    return (
      <Banner
        icon="chart-line"
        hue="violet"
        title={t('notEnoughData')}
        text={t('notEnoughDataText')}
      />
    );
  if (failed) return <ErrorState onRetry={retry} />;
  return <Card>{Chart ? <Chart points={points} /> : <Skeleton rows={3} />}</Card>;
}

function History({ childId, subjectId }: { childId: string; subjectId: string }) {
  const t = useLearningWords();
  const format = useFormat();
  const subject = useChildSubjects(childId).data?.find(({ id }) => id === subjectId);
  const list = useChildGrades(childId, subjectId);
  return (
    <QueryView query={list}>
      {(grades) => (
        <>
          {subject && <SectionHeading title={format.text(subject.name)} />}
          <Trend grades={grades} />
          {grades.length > 0 && <SectionHeading title={t('entries')} />}
          <RowGroup>
            {grades.map(({ id, value, date, comment, author, edited }) => (
              <Row
                key={id}
                leading={<GradeMark value={value} />}
                title={format.dayWithYear(date)}
                subtitle={edited ? `${author} · ${t('edited')}` : author}
              >
                {comment && <Text>{comment}</Text>}
              </Row>
            ))}
          </RowGroup>
          <ShowMore list={list} />
        </>
      )}
    </QueryView>
  );
}

export default function SubjectGradesScreen({ route }: ScreenProps<'SubjectGrades'>) {
  const t = useLearningWords();
  return (
    <ChildPage title={t('grades')}>
      {(childId) => <History childId={childId} subjectId={route.params.subjectId} />}
    </ChildPage>
  );
}
