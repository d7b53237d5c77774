import { readTypedMoney } from '@kp/contract/rules/money';
import Text from '../Text';
import TypedField, { type TypedFieldProps } from './TypedField';

function readMoney(typed: string) {
  const result = readTypedMoney(typed);
  return 'money' in result ? result.money : null;
}

export default function MoneyField(props: TypedFieldProps) {
  return (
    <TypedField
      {...props}
      read={readMoney}
      right={
        <Text variant="label" tone="muted" className="pr-3">
          ₼
        </Text>
      }
    />
  );
}
