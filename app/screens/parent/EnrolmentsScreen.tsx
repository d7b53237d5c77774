import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import RowGroup from '../../components/RowGroup';
import { useEnrolmentWords } from '../../i18n/words/enrolments';
import { useEnrolments } from '../../queries/people';
import { useChosenChild } from '../../stores/chosenChild';
import ChildSwitcher from '../common/ChildSwitcher';
import EnrolmentRow from '../common/EnrolmentRow';
import NoChildLinked from '../common/NoChildLinked';
import { useBack } from '../common/routing';

function EnrolmentList({ childId }: { childId: string }) {
  const t = useEnrolmentWords();
  return (
    <PagedList
      query={useEnrolments(childId)}
      spaced
      renderItem={(enrolment) => (
        <RowGroup>
          <EnrolmentRow enrolment={enrolment} />
        </RowGroup>
      )}
      empty={<EmptyState icon="school" hue="indigo" title={t('none')} text={t('noneText')} />}
    />
  );
}

export default function EnrolmentsScreen() {
  const t = useEnrolmentWords();
  const child = useChosenChild();
  return (
    <Page scroll={false}>
      <PageHeader
        eyebrow={child?.firstName}
        title={t('enrolments')}
        onBack={useBack()}
        right={<ChildSwitcher />}
      />
      {child ? <EnrolmentList childId={child.id} /> : <NoChildLinked />}
    </Page>
  );
}
