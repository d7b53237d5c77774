import type { MenuDay } from '@kp/contract/api/menus';
import { MEALS } from '@kp/contract/rules/menu';
import { weekdayOf } from '@kp/contract/rules/time';
import { useState } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import { useOffline } from '../../../components/connection';
import { toast } from '../../../components/overlays';
import Pill from '../../../components/Pill';
import { useFormat, useToday } from '../../../i18n';
import { useMenuWords } from '../../../i18n/words/menus';
import { useChoicesQuery } from '../../../queries/choices';
import { useCopyMenuWeek, useMenuWeek } from '../../../queries/menus';
import WeekStepper, { weekName } from '../../common/menus/WeekStepper';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import MenuDayForm from './MenuDayForm';

export default function MenuWeeksScreen() {
  const t = useMenuWords();
  const format = useFormat();
  const offline = useOffline();
  const choices = useChoicesQuery();
  const branches = useBranches();
  const [chosenBranchId, setBranchId] = useState(branches.branchId);
  const [date, setDate] = useState(useToday());
  const [editing, setEditing] = useState<MenuDay>();
  const branchId = chosenBranchId ?? branches.options[0]?.value;
  const week = useMenuWeek(branchId, date);
  const copy = useCopyMenuWeek();
  const days = week.data?.days.filter(
    (day) => day.open || day.meals.length > 0 || weekdayOf(day.date) < 6,
  );

  const handleCopy = (id: string) =>
    copy.mutate(
      { params: { id, date } },
      {
        onSuccess: ({ copiedDays, copiedFrom }) =>
          toast(
            copiedDays ? t('copied', { week: weekName(copiedFrom, format) }) : t('nothingCopied'),
          ),
        onError: (error) => toast(error.message, { failed: true }),
      },
    );
  const summary = branchId && (
    <>
      <WeekStepper date={date} onChange={setDate} />
      {days?.some((day) => day.open && day.meals.length === 0) && (
        <Button
          icon="content-copy"
          variant="secondary"
          label={t('copy')}
          busy={copy.isPending}
          disabled={offline}
          onPress={() => handleCopy(branchId)}
        />
      )}
    </>
  );

  return (
    <>
      <RecordsPage
        title={t('title')}
        query={branchId ? { ...week, data: days } : { ...choices, data: choices.data && [] }}
        keyOf={(day) => day.date}
        filters={
          branches.several &&
          branches.options.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === branchId}
              onPress={() => setBranchId(value)}
            />
          ))
        }
        summary={summary}
        columns={[
          {
            title: t('day'),
            grow: 1,
            text: (day) => format.capitalise(format.weekdayAndDay(day.date)),
          },
          ...MEALS.map((meal) => ({
            title: t(meal),
            text: (day: MenuDay) => format.text(day.meals.find((one) => one.meal === meal)?.items),
          })),
        ]}
        marks={(day) =>
          day.meals.length === 0 &&
          (day.open ? <Pill hue="amber" label={t('empty')} /> : <Pill label={t('closed')} />)
        }
        empty={{ icon: 'food-apple', title: t('noBranch'), text: t('noBranchText') }}
        onOpen={setEditing}
      />
      {editing && branchId && (
        <MenuDayForm branchId={branchId} day={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
