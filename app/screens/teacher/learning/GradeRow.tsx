import { GRADE_VALUES, type GradeValue } from '@kp/contract/rules/grades';
import { View } from 'react-native';
import TextField from '../../../components/fields/TextField';
import IconButton from '../../../components/IconButton';
import Segmented from '../../../components/Segmented';
import Text from '../../../components/Text';
import { useLearningWords } from '../../../i18n/words/learning';

export type Mark = { value: GradeValue | null; comment: string | null };
type Props = { name: string; mark: Mark; error?: string; onChange: (mark: Mark) => void };

const OPTIONS = GRADE_VALUES.map((value) => ({ value, label: `${value}` }));

export default function GradeRow({ name, mark, error, onChange }: Props) {
  const t = useLearningWords();
  return (
    <View className="gap-2 border-t border-line pt-2">
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        {mark.value && (
          <IconButton
            icon="close"
            label={t('clearFor', { name })}
            onPress={() => onChange({ value: null, comment: null })}
          />
        )}
      </View>
      <Segmented
        label={name}
        options={OPTIONS}
        value={mark.value}
        onChange={(value) => onChange({ ...mark, value })}
      />
      {mark.value && (
        <TextField
          label={t('commentFor', { name })}
          value={mark.comment ?? ''}
          error={error}
          onChange={(comment) => onChange({ ...mark, comment })}
        />
      )}
    </View>
  );
}
