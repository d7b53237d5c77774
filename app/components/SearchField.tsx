import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONTS } from '../config/fonts';
import { useKitWords } from '../i18n/words/kit';
import Icon from './Icon';
import IconButton from './IconButton';

type Props = {
  value: string;
  onChange: (value: string) => void;
  /** Also its label. */ placeholder?: string;
};

export default function SearchField({ value, onChange, placeholder }: Props) {
  const t = useKitWords();
  const [focused, setFocused] = useState(false);
  const label = placeholder ?? t('search');
  return (
    <View
      className={`flex-row items-center gap-2 rounded-2xl border bg-mist pl-3.5 pr-1 ${focused ? 'border-ink' : 'border-line'}`}
    >
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 text-[16px] text-ink placeholder:text-muted web:outline-none"
        style={FONTS.regular}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="ghost"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
