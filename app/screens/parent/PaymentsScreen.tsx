import QueryView from '../../components/QueryView';
import { usePaymentWords } from '../../i18n/words/payments';
import { useStatement } from '../../queries/payments';
import StatementView from '../common/payments/StatementView';
import ChildPage from './ChildPage';

function ChildStatement({ childId }: { childId: string }) {
  return (
    <QueryView query={useStatement(childId)}>
      {(statement) => <StatementView statement={statement} />}
    </QueryView>
  );
}

export default function PaymentsScreen() {
  const t = usePaymentWords();
  return (
    <ChildPage title={t('title')}>{(childId) => <ChildStatement childId={childId} />}</ChildPage>
  );
}
