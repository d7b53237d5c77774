import { enrolmentTerms, type ChildRecord } from '@kp/contract/api/people';
import { id, money } from '@kp/contract/api/values';
import { defaultBillingMonth } from '@kp/contract/rules/billing';
import { fullName } from '@kp/contract/rules/names';
import { readTypedDate } from '@kp/contract/rules/time';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice, FormDate, FormMoney, type SchemaForm } from '../../../components/form';
import { useToday } from '../../../i18n';
import { useEnrolmentWords } from '../../../i18n/words/enrolments';
import { usePeopleWrite } from '../../../queries/people';
import RecordForm from '../records/RecordForm';
import { useBillingMonths, useFollowedDefault, useOffers } from './enrolmentOptions';

const schema = enrolmentTerms.extend({ offerId: id, monthlyFee: money });

type Props = { child: ChildRecord; kind: 'group' | 'course' };
type Form = SchemaForm<z.input<typeof schema>, z.output<typeof schema>>;

function EnrolFields({ form, child, kind }: Props & { form: Form }) {
  const t = useEnrolmentWords();
  const today = useToday();
  const offers = useOffers(kind).filter((offer) => offer.branchId === child.branchId);
  const [offerId, startDate] = useWatch({ control: form.control, name: ['offerId', 'startDate'] });
  const billingFrom = defaultBillingMonth(readTypedDate(startDate) ?? today, today);
  const months = useBillingMonths(billingFrom);
  useFollowedDefault(form.setValue, 'billingFrom', billingFrom);
  useFollowedDefault(
    form.setValue,
    'monthlyFee',
    offers.find(({ value }) => value === offerId)?.monthlyFee,
  );
  return (
    <>
      <FormChoice form={form} name="offerId" label={t(kind)} options={offers} />
      <FormDate form={form} name="startDate" label={t('startDate')} />
      <FormMoney form={form} name="monthlyFee" label={t('monthlyFee')} />
      <FormChoice form={form} name="billingFrom" label={t('billingFrom')} options={months} />
    </>
  );
}

export default function EnrolForm({ child, kind, onClose }: Props & { onClose: () => void }) {
  const t = useEnrolmentWords();
  const enrol = usePeopleWrite('POST /enrolments');
  const today = useToday();
  return (
    <RecordForm
      title={t(kind === 'group' ? 'enrolInGroup' : 'enrolInCourse')}
      subtitle={fullName(child)}
      schema={schema}
      defaults={{
        startDate: today,
        monthlyFee: '',
        billingFrom: defaultBillingMonth(today, today),
      }}
      onSave={({ offerId, ...terms }) =>
        enrol({ body: { ...terms, childId: child.id, [`${kind}Id`]: offerId } })
      }
      onClose={onClose}
    >
      {(form) => <EnrolFields form={form} child={child} kind={kind} />}
    </RecordForm>
  );
}
