import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { fieldBox } from '../../../components/fields/Field';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { FONTS } from '../../../config/fonts';
import { useThreadWords } from '../../../i18n/words/thread';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSend: () => void;
  /** Longer text is kept, not cut, so that the form can say it is too long. */
  limit: number;
  error?: string;
  left?: ReactNode;
};

const LINE_HEIGHT = 22;
const LETTERS_PER_LINE = 28;
const MOST_LINES = 5;

const linesOf = (text: string) =>
  text.split('\n').reduce((sum, line) => sum + (Math.ceil(line.length / LETTERS_PER_LINE) || 1), 0);

export default function Composer({ label, value, onChange, onSend, limit, error, left }: Props) {
  const t = useThreadWords();
  const { fontScale } = useWindowDimensions();
  const height = Math.min(linesOf(value), MOST_LINES) * LINE_HEIGHT * fontScale + 22;
  return (
    <View className="gap-1">
      {error ? (
        <Text variant="caption" tone="red" role="alert">
          {error}
        </Text>
      ) : null}
      {value.length > limit * 0.8 && (
        <Text variant="small" tone={value.length > limit ? 'red' : 'muted'} className="self-end">
          {`${value.length} / ${limit}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {left}
        <View className={`flex-1 ${fieldBox(error, false)}`}>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            className="min-w-0 flex-1 py-[11px] pr-2 text-[16px] leading-[22px] text-ink placeholder:text-muted web:outline-none"
            style={[FONTS.regular, { height }]}
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          tone="on-amber"
          label={t('send')}
          disabled={value.trim() === ''}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
