import { awayNotice, pickupNotice } from '@kp/contract/api/notes';
import { fullName } from '@kp/contract/rules/names';
import { AWAY_REASONS, NOTE_LIMIT, type NoteDraft } from '@kp/contract/rules/notes';
import { isCalendarDate, type CalendarDate } from '@kp/contract/rules/time';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormDate,
  FormSegmented,
  FormSheet,
  FormText,
  FormTime,
  useSchemaForm,
} from '../../../components/form';
import { toast } from '../../../components/overlays';
import { today } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import { useThreadWords } from '../../../i18n/words/thread';
import { noteQueue } from '../../../queries/notes';
import { isOffline } from '../../../services/connection';
import type { LinkedChild } from '../../../stores/chosenChild';

export type NoticeSheetProps = {
  kind: 'pickup' | 'away';
  child: LinkedChild;
  /** The day that the form starts with. */
  date: CalendarDate;
  onClose: () => void;
};

/** Only the form can refuse a past day: the server must take a notice that was queued in time. */
const timelyPickup = pickupNotice.refine(({ date }) => date >= today(), {
  path: ['date'],
  message: 'notice_in_past',
});

function useSending({ child, onClose }: NoticeSheetProps) {
  return {
    visible: true,
    queues: true,
    subtitle: fullName(child),
    submitLabel: useThreadWords()('send'),
    onClose,
    onSubmit(notice: NoteDraft) {
      noteQueue.add(child.id, notice);
      if (isOffline()) toast(useNotesWords.t('queued'));
    },
  };
}

function PickupSheet(props: NoticeSheetProps) {
  const t = useNotesWords();
  const { date } = props;
  const form = useSchemaForm(timelyPickup, { kind: 'pickup', date, person: '', text: '' });
  return (
    <FormSheet {...useSending(props)} form={form} title={t('pickupTitle')}>
      <FormText form={form} name="person" label={t('person')} hint={t('personHint')} kind="name" />
      <FormDate form={form} name="date" label={t('date')} />
      <FormTime form={form} name="time" label={t('time')} />
      <FormText form={form} name="text" label={t('comment')} limit={NOTE_LIMIT} multiline />
    </FormSheet>
  );
}

function AwaySheet(props: NoticeSheetProps) {
  const t = useNotesWords();
  const days = { firstDate: props.date, lastDate: props.date };
  const form = useSchemaForm(awayNotice, { kind: 'away', ...days, text: '' });
  const { control, getValues, setValue } = form;
  const firstDate = useWatch({ control, name: 'firstDate' });
  useEffect(() => {
    const passed = isCalendarDate(firstDate ?? '') && getValues('lastDate') < firstDate;
    if (passed) setValue('lastDate', firstDate);
  }, [firstDate, getValues, setValue]);
  const reasons = AWAY_REASONS.map((value) => ({ value, label: t(value) }));
  return (
    <FormSheet {...useSending(props)} form={form} title={t('awayTitle')}>
      <FormSegmented form={form} name="reason" label={t('reason')} options={reasons} />
      <FormDate form={form} name="firstDate" label={t('firstDate')} />
      <FormDate form={form} name="lastDate" label={t('lastDate')} />
      <FormText form={form} name="text" label={t('comment')} limit={NOTE_LIMIT} multiline />
    </FormSheet>
  );
}

export default function NoticeSheet(props: NoticeSheetProps) {
  return props.kind === 'pickup' ? <PickupSheet {...props} /> : <AwaySheet {...props} />;
}
