import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useKitWords } from '../../i18n/words/kit';
import Banner from '../Banner';
import Button, { type ButtonProps } from '../Button';
import { useOffline } from '../connection';
import Text from '../Text';
import { listErrors, type FormOf } from './useField';

type Props<Input extends FieldValues, Output> = Omit<ButtonProps, 'label' | 'busy'> & {
  form: FormOf<Input, Output>;
  label?: string;
  /** The save is queued, so it works offline too. */
  queues?: boolean;
};

/** The form's main button, under whatever went wrong that no field shows. */
export default function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  queues,
  disabled,
  ...button
}: Props<Input, Output>) {
  const t = useKitWords();
  const blocked = useOffline() && !queues;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const problems = listErrors(errors);
  const unshown = problems.find(
    ({ path }) => ![...form.shown].some((name) => `${path}.`.startsWith(`${name}.`)),
  );
  return (
    <View className="gap-2">
      {unshown && <Banner hue="red" text={unshown.message} />}
      {!unshown && problems.length > 0 && (
        <Text variant="caption" tone="red" center>
          {t('checkFields')}
        </Text>
      )}
      {blocked && (
        <Text variant="caption" tone="soft" center>
          {t('offlineSave')}
        </Text>
      )}
      <Button
        {...button}
        label={label ?? t('save')}
        busy={isSubmitting}
        disabled={disabled || blocked}
      />
    </View>
  );
}
