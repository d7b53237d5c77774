import type { Month } from '@kp/contract/rules/time';
import Field from '../../../components/fields/Field';
import MonthStepper from '../../../components/MonthStepper';

type Props = { label: string; value: Month; onChange: (month: Month) => void; error?: string };

export default function MonthField({ label, value, onChange, error }: Props) {
  return (
    <Field label={label} error={error}>
      <MonthStepper years month={value} onChange={onChange} />
    </Field>
  );
}
