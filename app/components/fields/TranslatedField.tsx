import { LANGUAGES, pickText, type Translated } from '@kp/contract/rules/language';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '../../i18n';
import { useKitWords } from '../../i18n/words/kit';
import Grid from '../Grid';
import Text from '../Text';
import Field, { type FieldProps } from './Field';
import TextField, { type TextFieldProps } from './TextField';

export type TranslatedFieldProps = FieldProps &
  Pick<TextFieldProps, 'multiline' | 'limit' | 'disabled'> & {
    value: Translated | null | undefined;
    onChange: (value: Translated) => void;
  };

/** One text in all three languages. Once any is written, the missing ones are marked. */
export default function TranslatedField({
  label,
  error,
  hint,
  value,
  onChange,
  ...input
}: TranslatedFieldProps) {
  const t = useKitWords();
  const started = pickText(value, 'az') !== '';
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        className={`rounded-[20px] border bg-mist p-3 ${error ? 'border-red-from' : 'border-line'}`}
      >
        <Grid cellWidth={240}>
          {LANGUAGES.map((language) => (
            <TextField
              key={language}
              {...input}
              label={LANGUAGE_NAMES[language]}
              spokenLabel={`${label} (${LANGUAGE_NAMES[language]})`}
              aside={
                started && !value?.[language]?.trim() ? (
                  <Text variant="small" tone="amber">
                    {t('untranslated')}
                  </Text>
                ) : undefined
              }
              value={value?.[language] ?? ''}
              onChange={(text) => onChange({ ...value, [language]: text })}
            />
          ))}
        </Grid>
      </View>
    </Field>
  );
}
