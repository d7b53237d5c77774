import { endsAfterStart, eventFields, type CalendarEvent } from '@kp/contract/api/events';
import { calendarDate, clockTime } from '@kp/contract/api/values';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import SelectField from '../../../components/fields/SelectField';
import {
  FormDate,
  FormMultiChoice,
  FormText,
  FormTime,
  FormTranslated,
  useField,
  type SchemaForm,
} from '../../../components/form';
import Grid from '../../../components/Grid';
import { useFormat, type Format } from '../../../i18n';
import { currentFormat } from '../../../i18n/format';
import { useEventWords } from '../../../i18n/words/events';
import { useChoices } from '../../../queries/choices';
import { useAddEvent, useChangeEvent, useRemoveEvent } from '../../../queries/events';
import ConfirmedAction from '../records/ConfirmedAction';
import RecordForm from '../records/RecordForm';
import type { EditorProps } from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';

/** People type days and clock times; the route takes instants. */
const eventAsTyped = eventFields
  .extend({
    date: calendarDate,
    lastDay: calendarDate.optional(),
    startsAt: clockTime,
    endsAt: clockTime,
  })
  .transform(({ date, lastDay = date, startsAt, endsAt, ...event }) => ({
    ...event,
    startsAt: currentFormat().instant(date, startsAt),
    endsAt: currentFormat().instant(lastDay, endsAt),
  }))
  .check(endsAfterStart);

type Typed = z.input<typeof eventAsTyped>;

function AudienceFields({ form }: { form: SchemaForm<Typed> }) {
  const t = useEventWords();
  const branches = useBranches();
  const branchId = useWatch({ control: form.control, name: 'branchId' });
  const groups = useChoices().groups.filter((group) => group.branchId === branchId);
  const branch = useField(form, 'branchId');
  const handleBranchChange = (next: string) => {
    if (next !== branchId) form.setValue('groupIds', []);
    branch.onChange(next);
  };
  return (
    <>
      <SelectField
        label={t('branch')}
        options={branches.options}
        value={branchId}
        error={branch.error}
        onChange={handleBranchChange}
      />
      <FormMultiChoice
        form={form}
        name="groupIds"
        label={t('groups')}
        hint={t('groupsHint')}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </>
  );
}

function typedValuesOf(event: CalendarEvent, format: Format): Typed {
  const [date, lastDay] = [format.dateOf(event.startsAt), format.dateOf(event.endsAt)];
  return {
    ...event,
    date,
    lastDay: lastDay === date ? '' : lastDay,
    startsAt: format.time(event.startsAt),
    endsAt: format.time(event.endsAt),
  };
}

export default function EventForm({ record, onClose }: EditorProps<CalendarEvent>) {
  const t = useEventWords();
  const format = useFormat();
  const { defaultId } = useBranches();
  const add = useAddEvent();
  const change = useChangeEvent();
  const remove = useRemoveEvent();
  const blank = {
    branchId: defaultId,
    groupIds: [],
    title: {},
    date: '',
    lastDay: '',
    startsAt: '',
    endsAt: '',
    place: '',
  };
  return (
    <RecordForm
      title={t(record ? 'event' : 'add')}
      schema={eventAsTyped}
      defaults={record ? typedValuesOf(record, format) : blank}
      onSave={(body) =>
        record ? change.mutateAsync({ params: { id: record.id }, body }) : add.mutateAsync({ body })
      }
      onClose={onClose}
      footer={
        record && (
          <ConfirmedAction
            label={t('remove')}
            message={t('removeText')}
            action={() => remove.mutateAsync({ params: { id: record.id } }).then(onClose)}
          />
        )
      }
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="title" label={t('name')} />
          <FormDate form={form} name="date" label={t('date')} />
          <Grid cellWidth={150}>
            <FormTime form={form} name="startsAt" label={t('starts')} />
            <FormTime form={form} name="endsAt" label={t('ends')} />
          </Grid>
          <FormText form={form} name="place" label={t('place')} />
          <AudienceFields form={form} />
          <FormDate form={form} name="lastDay" label={t('lastDay')} hint={t('lastDayHint')} />
        </>
      )}
    </RecordForm>
  );
}
