import { listedName } from '@kp/contract/rules/namesakes';
import { isCalendarDate, type CalendarDate } from '@kp/contract/rules/time';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import DateField from '../../components/fields/DateField';
import SelectField from '../../components/fields/SelectField';
import { confirmDiscard } from '../../components/form/confirmDiscard';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import { useFormat, useToday } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useGradeSheet, useSaveGrades, useSubjects } from '../../queries/grades';
import { useMe } from '../../stores/session';
import { toastFailure } from '../common/homework/toastFailure';
import { useBack, type ScreenProps } from '../common/routing';
import GradeRow, { type Mark } from './learning/GradeRow';

type Marks = Record<string, Mark>;

type SheetProps = {
  groupId: string;
  subjectId: string;
  date: CalendarDate;
  marks: Marks;
  errorOf: (childId: string) => string | undefined;
  onChange: (marks: Marks) => void;
  onPickDate: (date: CalendarDate) => void;
};

function Marksheet({ groupId, subjectId, date, marks, errorOf, onChange, onPickDate }: SheetProps) {
  const t = useLearningWords();
  const format = useFormat();
  return (
    <QueryView query={useGradeSheet(groupId, subjectId, date)}>
      {({ children, gradedDates }) => (
        <>
          {gradedDates.length > 0 && (
            <ChipRow radioLabel={t('gradedDays')}>
              {gradedDates.map((day) => (
                <Chip
                  key={day}
                  role="radio"
                  label={format.day(day)}
                  selected={day === date}
                  onPress={() => onPickDate(day)}
                />
              ))}
            </ChipRow>
          )}
          {children.length === 0 && (
            <EmptyState icon="account-group" hue="violet" title={t('noChildren')} />
          )}
          {children.map(({ id, value, comment, ...child }) => (
            <GradeRow
              key={id}
              name={listedName(child)}
              mark={marks[id] ?? { value, comment }}
              error={errorOf(id)}
              onChange={(mark) => onChange({ ...marks, [id]: mark })}
            />
          ))}
        </>
      )}
    </QueryView>
  );
}

export default function GroupGradesScreen({ route }: ScreenProps<'GroupGrades'>) {
  const { groupId } = route.params;
  const t = useLearningWords();
  const format = useFormat();
  const navigation = useNavigation();
  const offline = useOffline();
  const group = useMe().groups.find(({ id }) => id === groupId);
  const subjects = useSubjects();
  const save = useSaveGrades();
  const options = (subjects.data ?? [])
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: format.text(name) }));
  const [chosenId, setChosenId] = useState<string>();
  const subjectId = chosenId ?? options[0]?.value;
  const [date, setDate] = useState<string>(useToday());
  // Only what was touched is sent, so a colleague's grades stay as they are.
  const [marks, setMarks] = useState<Marks>({});
  const entries = Object.entries(marks).map(([childId, mark]) => ({ childId, ...mark }));

  async function leaveSheet(leave: () => void) {
    if (entries.length > 0 && !(await confirmDiscard())) return;
    setMarks({});
    leave();
  }
  usePreventRemove(entries.length > 0, ({ data }) =>
    leaveSheet(() => navigation.dispatch(data.action)),
  );

  function handleSave() {
    const onSuccess = () => {
      setMarks({});
      toast(t('gradesSaved'));
    };
    if (subjectId)
      save.mutate({ body: { subjectId, date, entries } }, { ...toastFailure, onSuccess });
  }

  const errors = save.error?.fields;
  return (
    <Page
      footer={
        <Button
          label={t('saveGrades')}
          busy={save.isPending}
          disabled={offline || entries.length === 0}
          onPress={handleSave}
        />
      }
    >
      <PageHeader title={t('grades')} eyebrow={group?.name} onBack={useBack()} />
      <QueryView query={subjects}>
        {() =>
          subjectId ? (
            <>
              <SelectField
                label={t('subject')}
                options={options}
                value={subjectId}
                onChange={(id) => leaveSheet(() => setChosenId(id))}
              />
              <DateField label={t('date')} value={date} error={errors?.date} onChange={setDate} />
              {isCalendarDate(date) && (
                <Marksheet
                  {...{ groupId, subjectId, date, marks }}
                  errorOf={(childId) =>
                    errors?.[`entries.${Object.keys(marks).indexOf(childId)}.comment`]
                  }
                  onChange={setMarks}
                  onPickDate={(day) => leaveSheet(() => setDate(day))}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon="chart-line"
              hue="violet"
              title={t('noSubjects')}
              text={t('noSubjectsText')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
