import { View } from 'react-native';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Pill from '../../../components/Pill';
import QueryView from '../../../components/QueryView';
import { useMediaWords } from '../../../i18n/words/media';
import { useTaggable } from './useTaggable';

type Props = { groupId: string; value: string[]; onChange: (childIds: string[]) => void };

export default function TagChips({ groupId, value, onChange }: Props) {
  const t = useMediaWords();
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <QueryView query={useTaggable(groupId)}>
      {(children) => {
        const here = children.filter((child) => child.here).map(({ id }) => id);
        return (
          <>
            <View className="flex-row flex-wrap gap-2 py-1.5">
              {here.length > 0 && (
                <Pill label={t('everyoneHere')} hue="pink" onPress={() => onChange(here)} />
              )}
              <Pill label={t('nobody')} onPress={() => onChange([])} />
            </View>
            <ChipRow wrap>
              {children.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  // Always an icon, so that ticking a name does not move the others.
                  icon={value.includes(id) ? 'check' : 'plus'}
                  selected={value.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
            </ChipRow>
          </>
        );
      }}
    </QueryView>
  );
}
