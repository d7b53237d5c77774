import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '../../config/fonts';
import { useKitWords } from '../../i18n/words/kit';
import Icon, { type IconName } from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Field, { fieldBox, type FieldProps } from './Field';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  login: { ...EXACT, autoComplete: 'username' },
  password: { ...EXACT, autoComplete: 'current-password' },
  newPassword: { ...EXACT, autoComplete: 'new-password' },
  phone: { inputMode: 'tel' },
  email: { ...EXACT, inputMode: 'email' },
  url: { ...EXACT, inputMode: 'url' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps & {
  value: string;
  onChange: (value: string) => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  placeholder?: string;
  multiline?: boolean;
  /** Shows a counter. Longer text is kept, not cut, so that the form can say it is too long. */
  limit?: number;
  disabled?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
  onBlur?: () => void;
  /** Inside the box, after the text. */
  right?: ReactNode;
  /** At the end of the label's line. */
  aside?: ReactNode;
  spokenLabel?: string;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  error,
  hint,
  value,
  onChange,
  kind = 'text',
  icon,
  multiline,
  limit,
  disabled,
  onSubmit,
  onBlur,
  right,
  aside,
  spokenLabel,
  ...input
}: TextFieldProps) {
  const t = useKitWords();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const counter = limit ? (
    <Text
      variant="small"
      tone={value.length > limit ? 'red' : 'muted'}
    >{`${value.length} / ${limit}`}</Text>
  ) : null;
  const handleBlur = () => {
    setFocused(false);
    onBlur?.();
  };
  return (
    <Field label={label} error={error} hint={hint} aside={aside ?? counter}>
      <View className={`${fieldBox(error, focused && !multiline)} ${disabled ? 'opacity-60' : ''}`}>
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          {...KINDS[kind]}
          {...input}
          {...{ 'aria-invalid': Boolean(error) }}
          aria-label={spokenLabel ?? label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          onSubmitEditing={multiline ? undefined : () => onSubmit?.()}
          readOnly={disabled}
          multiline={multiline}
          secureTextEntry={secret && !revealed}
          className={`min-w-0 flex-1 pr-2 text-[16px] text-ink placeholder:text-muted web:outline-none ${multiline ? 'min-h-28 py-3' : 'min-h-12'}`}
          style={[FONTS.regular, multiline && { textAlignVertical: 'top' }]}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            variant="ghost"
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {right}
      </View>
    </Field>
  );
}
