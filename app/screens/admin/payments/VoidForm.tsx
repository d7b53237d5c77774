import { voidBody, type Payment } from '@kp/contract/api/payments';
import { FormText } from '../../../components/form';
import { useFormat } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import { useVoidPayment } from '../../../queries/payments';
import RecordForm from '../records/RecordForm';

export default function VoidForm({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const t = usePaymentWords();
  const format = useFormat();
  const voiding = useVoidPayment();
  return (
    <RecordForm
      title={t('void')}
      subtitle={`${format.money(payment.amount)} · ${format.dayWithYear(payment.paidAt)}`}
      submitLabel={t('void')}
      schema={voidBody}
      defaults={{ reason: '' }}
      onSave={(body) => voiding.mutateAsync({ params: { id: payment.id }, body })}
      onClose={onClose}
    >
      {(form) => <FormText form={form} name="reason" label={t('reason')} hint={t('voidHint')} />}
    </RecordForm>
  );
}
