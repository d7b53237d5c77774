import type { Me } from '@kp/contract/api/auth';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { useFormat } from '../../../i18n';
import { useRosterWords } from '../../../i18n/words/roster';

type Props = { groups: Me['groups']; value?: string; onChoose: (groupId: string) => void };

const MOST_CHIPS = 5;

export default function GroupChooser({ groups, value, onChoose }: Props) {
  const t = useRosterWords();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (groups.length < 2) return null;
  if (groups.length <= MOST_CHIPS) {
    return (
      <ChipRow radioLabel={t('groups')}>
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChoose(id)}
          />
        ))}
      </ChipRow>
    );
  }
  return (
    <ChipRow wrap>
      <Chip icon="account-group" label={t('chooseGroup')} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title={t('chooseGroup')}
        options={groups.map(({ id, name, branchName }) => ({
          value: id,
          label: name,
          detail: format.text(branchName),
        }))}
        value={value}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </ChipRow>
  );
}
