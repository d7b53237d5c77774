import type { Roster } from '@kp/contract/api/attendance';
import { careNote } from '@kp/contract/api/care';
import { clockTime } from '@kp/contract/api/values';
import { CARE_NOTE_LIMIT, mealAt } from '@kp/contract/rules/care';
import { CARE_TERMS } from '@kp/contract/rules/careWords';
import {
  entriesOfRound,
  pendingIn,
  whoIs,
  type Round,
  type RoundType,
} from '@kp/contract/rules/roster';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import EmptyState from '../../components/EmptyState';
import { FormPage, FormText, FormTime, useSchemaForm } from '../../components/form';
import IconButton from '../../components/IconButton';
import { toast } from '../../components/overlays';
import SectionHeading from '../../components/SectionHeading';
import Segmented from '../../components/Segmented';
import Text from '../../components/Text';
import { localNow, now, useFormat, useNow } from '../../i18n';
import { useCareEntryWords } from '../../i18n/words/careEntry';
import { dotted } from '../common/day/itemText';
import type { ScreenProps } from '../common/routing';
import { optionsOf } from './care/careChoices';
import PickRow from './care/PickRow';
import RoundRows from './care/RoundRows';
import { useSaveCare } from './care/useSaveCare';
import WithRoster from './care/WithRoster';
import { askIfLater } from './questions';

const roundForm = z.object({
  round: z.custom<Round>(),
  time: clockTime.nullable(),
  note: careNote,
});

function RoundForm({ roster, type }: { roster: Roster; type: RoundType }) {
  const t = useCareEntryWords();
  const format = useFormat();
  const navigation = useNavigation();
  const save = useSaveCare();
  const [detailed, setDetailed] = useState(false);
  const form = useSchemaForm(roundForm, {
    round: { type, meal: mealAt(localNow().time), everyone: null, picks: {} },
    time: '',
    note: '',
  });
  const [round, typedTime] = useWatch({ control: form.control, name: ['round', 'time'] });
  const update = (change: Partial<Round>) =>
    form.setValue('round', { ...round, ...change }, { shouldDirty: true });
  const rows = {
    round,
    onPick: (childId: string, pick: Round['picks'][string]) =>
      update({ picks: { ...round.picks, [childId]: pick } }),
  };
  const here = whoIs(roster.children, 'here');
  const others = whoIs(roster.children, 'expected', 'noticed', 'gone');
  const count = roster.children.filter((child) => pendingIn(round, child, now().getTime())).length;
  const dishes = format.text(roster.meals.find(({ meal }) => meal === round.meal)?.items);
  const { time: clock } = useNow();

  async function handleSave({ time, note }: z.output<typeof roundForm>) {
    const at = time ? format.instant(roster.date, time) : now().toISOString();
    const entries = entriesOfRound(round, roster.children, { at, note, nowMs: now().getTime() });
    if (entries.length === 0) throw new Error(t('nothingChosen'));
    await askIfLater(roster.date, time);
    await save(entries);
    toast(t('savedFor', { count: entries.length }));
    navigation.goBack();
  }

  return (
    <FormPage
      form={form}
      eyebrow={dotted(roster.name, typedTime || clock)}
      title={format.text(CARE_TERMS[type === 'meal' ? round.meal : type])}
      right={
        !detailed && (
          <IconButton
            icon="clock-edit-outline"
            label={t('details')}
            onPress={() => setDetailed(true)}
          />
        )
      }
      submitLabel={count > 0 ? t('saveFor', { count }) : undefined}
      onSubmit={handleSave}
    >
      {type === 'meal' && (
        <>
          <Segmented
            label={t('meal')}
            options={optionsOf('meals', format)}
            value={round.meal}
            onChange={(meal) => update({ meal })}
          />
          {dishes ? <Text variant="caption">{dishes}</Text> : null}
        </>
      )}
      {detailed && (
        <>
          <FormTime form={form} name="time" label={t('time')} hint={t('blankIsNow')} />
          <FormText
            form={form}
            name="note"
            label={t('comment')}
            hint={t('commentForAll')}
            multiline
            limit={CARE_NOTE_LIMIT}
          />
        </>
      )}
      {here.length > 0 ? (
        <>
          <View className="rounded-2xl border border-line bg-mist px-3">
            <PickRow
              label={t('everyone', { total: here.length })}
              options={optionsOf(type, format)}
              value={round.everyone}
              onChange={(value) => update({ everyone: value === round.everyone ? null : value })}
            />
          </View>
          <RoundRows {...rows} who={here} />
        </>
      ) : (
        <EmptyState icon="account-group" title={t('nobody')} text={t('nobodyText')} />
      )}
      {others.length > 0 && (
        <>
          <SectionHeading title={t('notHere')} />
          <RoundRows {...rows} who={others} />
        </>
      )}
    </FormPage>
  );
}

/** A meal, a mood or a toilet round for the whole room: everyone first, then the exceptions. */
export default function GroupCareScreen({ route: { params } }: ScreenProps<'GroupCare'>) {
  const t = useCareEntryWords();
  const type = params.type === 'mood' || params.type === 'toilet' ? params.type : 'meal';
  return (
    <WithRoster groupId={params.groupId} title={t(type)}>
      {(roster) => <RoundForm key={roster.date + type} roster={roster} type={type} />}
    </WithRoster>
  );
}
