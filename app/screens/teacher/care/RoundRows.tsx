import type { RosterChild } from '@kp/contract/api/attendance';
import { CARE_TERMS } from '@kp/contract/rules/careWords';
import { listedName } from '@kp/contract/rules/namesakes';
import { choiceOf, pendingIn, recordedIn, type Round } from '@kp/contract/rules/roster';
import RowGroup from '../../../components/RowGroup';
import { now, useFormat } from '../../../i18n';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { AllergyPill, ChildFace } from '../roster/ChildMarks';
import { optionsOf } from './careChoices';
import PickRow from './PickRow';

type Props = {
  round: Round;
  who: RosterChild[];
  onPick: (childId: string, pick: Round['picks'][string]) => void;
};

/** A row for each child. Tapping the chosen value again leaves the child out. */
export default function RoundRows({ round, who, onPick }: Props) {
  const t = useCareEntryWords();
  const format = useFormat();
  const isMeal = round.type === 'meal';
  const nowMs = now().getTime();
  const renderRow = (child: RosterChild) => {
    const pending = pendingIn(round, child, nowMs);
    const meal = isMeal ? recordedIn(round, child, nowMs) : undefined;
    const last = isMeal ? meal : child.entries.filter(({ type }) => type === round.type).at(-1);
    const lastChoice = last && choiceOf(last);
    const values = last &&
      lastChoice && { value: format.text(CARE_TERMS[lastChoice]), time: format.time(last.at) };
    return (
      <PickRow
        key={child.id}
        label={listedName(child)}
        detail={values ? t(isMeal ? 'recordedAt' : 'last', values) : undefined}
        leading={!isMeal && <ChildFace child={child} size={32} />}
        options={optionsOf(round.type, format)}
        value={pending ?? (meal && lastChoice)}
        onChange={(value) =>
          onPick(child.id, { value: value === pending ? null : value, replaces: meal?.id })
        }
      >
        {isMeal && child.allergies ? <AllergyPill allergies={child.allergies} /> : null}
      </PickRow>
    );
  };
  return <RowGroup>{who.map(renderRow)}</RowGroup>;
}
