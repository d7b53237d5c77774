import { readTypedTime } from '@kp/contract/rules/time';
import { localNow } from '../../i18n';
import { useKitWords } from '../../i18n/words/kit';
import PickerButton from './PickerButton';
import TypedField, { type TypedFieldProps } from './TypedField';

export default function TimeField(props: TypedFieldProps) {
  const t = useKitWords();
  const { date, time } = localNow();
  const initial = { date, time: readTypedTime(props.value ?? '') ?? time };
  return (
    <TypedField
      placeholder={t('timePattern')}
      {...props}
      read={readTypedTime}
      right={
        <PickerButton
          mode="time"
          title={props.label}
          initial={initial}
          onPick={props.onChange}
          disabled={props.disabled}
        />
      }
    />
  );
}
