import type { RosterChild } from '@kp/contract/api/attendance';
import { careForm, type CareEntry, type RunningNap } from '@kp/contract/api/care';
import { CARE_NOTE_LIMIT, mealAt, type CareType } from '@kp/contract/rules/care';
import { CARE_TERMS } from '@kp/contract/rules/careWords';
import { listedName } from '@kp/contract/rules/namesakes';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import Banner from '../../../components/Banner';
import {
  FormSegmented,
  FormSheet,
  FormText,
  FormTime,
  useSchemaForm,
} from '../../../components/form';
import { toast } from '../../../components/overlays';
import { localNow, now, useFormat, type Format } from '../../../i18n';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { useRosterWords } from '../../../i18n/words/roster';
import { useCorrectCare, useDropNap, useRemoveCare } from '../../../queries/roster';
import { dotted } from '../../common/day/itemText';
import { askIfLater, offeringToReplace } from '../questions';
import RemoveButton from '../RemoveButton';
import { optionsOf } from './careChoices';
import { useSaveCare } from './useSaveCare';

/** A new entry of a type, an entry to correct, or a timer whose end is to be typed. */
export type CareSubject = { type: CareType; entry?: CareEntry; nap?: RunningNap };

type Props = CareSubject & { child: RosterChild; date: CalendarDate; onClose: () => void };

function defaultsOf({ type, entry, nap, date }: Props, format: Format) {
  const local = localNow();
  const blank = {
    meal: { meal: mealAt(local.time) },
    sleep: { start: nap?.start ?? '', end: '' },
    mood: {},
    toilet: {},
  };
  const time = entry ? format.time(entry.at) : date === local.date ? local.time : '';
  const values = { type, detail: entry?.detail ?? blank[type], time, note: entry?.note ?? '' };
  return values as DefaultValues<z.input<typeof careForm>>;
}

export default function CareSheet(props: Props) {
  const { child, type, entry, nap, onClose } = props;
  const date = nap?.date ?? props.date;
  const t = useCareEntryWords();
  const words = useRosterWords();
  const format = useFormat();
  const form = useSchemaForm(careForm, defaultsOf(props, format));
  const save = useSaveCare();
  const [correct, remove, dropNap] = [useCorrectCare(), useRemoveCare(), useDropNap()];

  async function handleSave(typed: z.output<typeof careForm>) {
    const time = typed.type === 'sleep' ? typed.detail.end : typed.time;
    await askIfLater(date, time);
    // Within the current minute the seconds keep the timeline in the order of the taps.
    const minute = format.instant(date, time);
    const exact = entry?.at ?? now().toISOString();
    const care = { ...typed, at: exact.slice(0, 16) === minute.slice(0, 16) ? exact : minute };
    if (entry) {
      await offeringToReplace((conflicts) =>
        correct.mutateAsync({
          params: { id: entry.id },
          body: { ...care, replaces: conflicts.map(({ id }) => id) },
        }),
      );
    } else await save([{ ...care, childId: child.id, replaces: nap ? [nap.id] : [] }]);
    toast(words('saved'));
  }

  return (
    <FormSheet
      visible
      form={form}
      title={t(nap ? 'realEndTitle' : type)}
      subtitle={dotted(listedName(child), format.relativeDay(date))}
      onSubmit={handleSave}
      onClose={onClose}
    >
      {type === 'meal' && (
        <>
          {child.allergies ? (
            <Banner
              hue="red"
              icon="alert"
              title={words('allergy', { allergies: child.allergies })}
            />
          ) : null}
          <FormSegmented
            form={form}
            name="detail.meal"
            label={t('meal')}
            options={optionsOf('meals', format)}
          />
          <FormSegmented
            form={form}
            name="detail.portion"
            label={format.text(CARE_TERMS.eaten)}
            options={optionsOf(type, format)}
          />
        </>
      )}
      {(type === 'mood' || type === 'toilet') && (
        <FormSegmented
          form={form}
          name={type === 'mood' ? 'detail.mood' : 'detail.kind'}
          label={t(type)}
          options={optionsOf(type, format)}
        />
      )}
      {type === 'sleep' ? (
        <>
          <FormTime form={form} name="detail.start" label={t('start')} />
          <FormTime form={form} name="detail.end" label={t('end')} />
        </>
      ) : (
        <FormTime form={form} name="time" label={t('time')} />
      )}
      <FormText form={form} name="note" label={t('comment')} multiline limit={CARE_NOTE_LIMIT} />
      {entry && (
        <RemoveButton
          remove={() => remove.mutateAsync({ params: { id: entry.id } })}
          onRemoved={onClose}
        />
      )}
      {nap && (
        <RemoveButton
          label={t('dropTimer')}
          remove={() => dropNap.mutateAsync({ params: { id: nap.id } })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
