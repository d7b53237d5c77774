import { enrolmentChange, moveBody, type EnrolmentRecord } from '@kp/contract/api/people';
import { calendarDate } from '@kp/contract/api/values';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormDate, FormMoney, type SchemaForm } from '../../../components/form';
import { useFormat, useToday } from '../../../i18n';
import { useEnrolmentWords } from '../../../i18n/words/enrolments';
import { usePeopleWrite } from '../../../queries/people';
import RecordForm from '../records/RecordForm';
import { useBillingMonths, useFollowedDefault, useOffers } from './enrolmentOptions';

type Props = { enrolment: EnrolmentRecord; onClose: () => void };

export function TermsForm({ enrolment, onClose }: Props) {
  const t = useEnrolmentWords();
  const format = useFormat();
  const update = usePeopleWrite('PATCH /enrolments/:id');
  const { id, startDate, endDate, monthlyFee, billingFrom } = enrolment;
  const months = useBillingMonths(billingFrom);
  return (
    <RecordForm
      title={format.text(enrolment.title)}
      schema={enrolmentChange}
      defaults={{ startDate, endDate: endDate ?? '', monthlyFee, billingFrom }}
      onSave={(body) => update({ params: { id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormMoney form={form} name="monthlyFee" label={t('monthlyFee')} />
          <FormChoice form={form} name="billingFrom" label={t('billingFrom')} options={months} />
          <FormDate form={form} name="startDate" label={t('startDate')} />
          <FormDate form={form} name="endDate" label={t('endDate')} />
        </>
      )}
    </RecordForm>
  );
}

const lastDay = z.object({ endDate: calendarDate });

export function EndForm({ enrolment, onClose }: Props) {
  const t = useEnrolmentWords();
  const format = useFormat();
  const today = useToday();
  const update = usePeopleWrite('PATCH /enrolments/:id');
  return (
    <RecordForm
      title={t('end')}
      subtitle={format.text(enrolment.title)}
      schema={lastDay}
      defaults={{ endDate: enrolment.endDate ?? today }}
      onSave={(body) => update({ params: { id: enrolment.id }, body })}
      onClose={onClose}
    >
      {(form) => <FormDate form={form} name="endDate" label={t('endDate')} hint={t('endHint')} />}
    </RecordForm>
  );
}

type MoveFieldsProps = {
  form: SchemaForm<z.input<typeof moveBody>, z.output<typeof moveBody>>;
  enrolment: EnrolmentRecord;
};

function MoveFields({ form, enrolment }: MoveFieldsProps) {
  const t = useEnrolmentWords();
  const groups = useOffers('group');
  const groupId = useWatch({ control: form.control, name: 'groupId' });
  const priceOf = (id: string | null) => groups.find(({ value }) => value === id)?.monthlyFee;
  // Between groups of one price the child keeps its own fee, which may be a discounted one.
  const newPrice = priceOf(groupId) === priceOf(enrolment.groupId) ? null : priceOf(groupId);
  useFollowedDefault(form.setValue, 'monthlyFee', newPrice ?? enrolment.monthlyFee);
  return (
    <>
      <FormChoice
        form={form}
        name="groupId"
        label={t('newGroup')}
        options={groups.filter(({ value }) => value !== enrolment.groupId)}
      />
      <FormDate form={form} name="startDate" label={t('startDate')} />
      <FormMoney form={form} name="monthlyFee" label={t('monthlyFee')} hint={t('moveHint')} />
    </>
  );
}

export function MoveForm({ enrolment, onClose }: Props) {
  const t = useEnrolmentWords();
  const format = useFormat();
  const today = useToday();
  const move = usePeopleWrite('POST /enrolments/:id/move');
  return (
    <RecordForm
      title={t('move')}
      subtitle={format.text(enrolment.title)}
      schema={moveBody}
      defaults={{
        startDate: enrolment.startDate > today ? enrolment.startDate : today,
        monthlyFee: enrolment.monthlyFee,
      }}
      onSave={(body) => move({ params: { id: enrolment.id }, body })}
      onClose={onClose}
    >
      {(form) => <MoveFields form={form} enrolment={enrolment} />}
    </RecordForm>
  );
}
