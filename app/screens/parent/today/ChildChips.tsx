import { dayStateOf } from '@kp/contract/rules/day';
import { memo } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useToday } from '../../../i18n';
import { useDayWords } from '../../../i18n/words/day';
import { useTodayWords } from '../../../i18n/words/today';
import { useDay } from '../../../queries/day';
import { chooseChild, type LinkedChild } from '../../../stores/chosenChild';
import { useMe } from '../../../stores/session';
import { STATE_LOOKS } from '../../common/day/dayText';

function ChildChip({ child, selected }: { child: LinkedChild; selected: boolean }) {
  const t = useDayWords();
  const today = useToday();
  const { data: day } = useDay(child.id, today);
  const look = day && STATE_LOOKS[dayStateOf(day, today).name];
  return (
    <Chip
      role="radio"
      selected={selected}
      icon={day?.unreadNote && !selected ? 'note-alert' : look?.icon}
      label={child.firstName}
      detail={look && t(look.short)}
      onPress={() => chooseChild(child.id)}
    />
  );
}

/** Each child with their live state. One child needs no chips. */
function ChildChips({ chosenId }: { chosenId: string }) {
  const t = useTodayWords();
  const { children } = useMe();
  if (children.length < 2) return null;
  return (
    <ChipRow wrap radioLabel={t('children')}>
      {children.map((child) => (
        <ChildChip key={child.id} child={child} selected={child.id === chosenId} />
      ))}
    </ChipRow>
  );
}

export default memo(ChildChips);
