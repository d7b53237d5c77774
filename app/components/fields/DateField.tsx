import { formatDateDigits } from '@kp/contract/rules/dateWords';
import { isCalendarDate, readTypedDate } from '@kp/contract/rules/time';
import { localNow } from '../../i18n';
import { useKitWords } from '../../i18n/words/kit';
import PickerButton from './PickerButton';
import TypedField, { type TypedFieldProps } from './TypedField';

const showDate = (value: string) => (isCalendarDate(value) ? formatDateDigits(value) : value);

export default function DateField(props: TypedFieldProps) {
  const t = useKitWords();
  const initial = { date: readTypedDate(props.value ?? '') ?? localNow().date, time: '12:00' };
  return (
    <TypedField<string>
      placeholder={t('datePattern')}
      {...props}
      read={readTypedDate}
      show={showDate}
      right={
        <PickerButton
          mode="date"
          title={props.label}
          initial={initial}
          onPick={props.onChange}
          disabled={props.disabled}
        />
      }
    />
  );
}
