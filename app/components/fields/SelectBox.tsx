import { View } from 'react-native';
import { useKitWords } from '../../i18n/words/kit';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field, { fieldBox, type FieldProps } from './Field';

export type SelectBoxProps = FieldProps & { placeholder?: string; disabled?: boolean };

/** A field that shows what is chosen and opens a sheet. */
export default function SelectBox({
  text,
  placeholder,
  disabled,
  onPress,
  ...field
}: SelectBoxProps & { text?: string; onPress: () => void }) {
  const t = useKitWords();
  const shown = text || (placeholder ?? t('choose'));
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        className={fieldBox(field.error)}
      >
        <Text tone={text ? 'ink' : 'muted'} numberOfLines={3} className="flex-1 py-2">
          {shown}
        </Text>
        <View className="w-11 items-center">
          <Icon name="chevron-down" tone="soft" />
        </View>
      </Touchable>
    </Field>
  );
}
