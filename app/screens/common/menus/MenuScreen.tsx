import type { MenuWeek } from '@kp/contract/api/menus';
import { shiftDate, weekdayOf, type CalendarDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import IconSquare from '../../../components/IconSquare';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import SectionHeading from '../../../components/SectionHeading';
import Tabs from '../../../components/Tabs';
import Text from '../../../components/Text';
import { useFormat, useToday } from '../../../i18n';
import { useMenuWords } from '../../../i18n/words/menus';
import { useMenuWeek } from '../../../queries/menus';
import { useChosenChild } from '../../../stores/chosenChild';
import { useMe } from '../../../stores/session';
import ChildSwitcher from '../ChildSwitcher';
import NoChildLinked from '../NoChildLinked';
import { useBack } from '../routing';
import WeekStepper from './WeekStepper';

const MEAL_LOOKS = {
  breakfast: { icon: 'coffee', hue: 'amber' },
  lunch: { icon: 'silverware-fork-knife', hue: 'green' },
  snack: { icon: 'food-apple', hue: 'pink' },
} as const;

type WeekProps = { week: MenuWeek; date: CalendarDate; onChange: (date: CalendarDate) => void };

function WeekTabs({ week, date, onChange }: WeekProps) {
  const t = useMenuWords();
  const format = useFormat();
  const days = week.days.filter(
    (day) => weekdayOf(day.date) < 5 || day.open || day.meals.length > 0,
  );
  const day = days.find((one) => one.date === date) ?? days[0];
  if (!day) return null;
  return (
    <>
      <Tabs
        label={t('weekdays')}
        options={days.map((one) => ({ value: one.date, label: format.weekday(one.date, 'short') }))}
        value={day.date}
        onChange={onChange}
      />
      <SectionHeading title={format.capitalise(format.weekdayAndDay(day.date))} />
      {day.meals.map(({ meal, items }) => (
        <Card key={meal} className="flex-row gap-3">
          <IconSquare {...MEAL_LOOKS[meal]} />
          <View className="flex-1">
            <Text variant="label" level={3}>
              {t(meal)}
            </Text>
            <Text>{format.text(items)}</Text>
          </View>
        </Card>
      ))}
      {day.meals.length === 0 &&
        (day.open ? (
          <EmptyState icon="food-apple" title={t('noMenu')} text={t('noMenuText')} />
        ) : (
          <EmptyState icon="door-closed" hue="gray" title={t('closed')} />
        ))}
    </>
  );
}

/** The chosen child's branch for a parent; for a teacher, the branches of their groups. */
export default function MenuScreen() {
  const t = useMenuWords();
  const format = useFormat();
  const today = useToday();
  const me = useMe();
  const child = useChosenChild();
  const [chosenDate, setDate] = useState<CalendarDate>();
  const [chosenBranchId, setBranchId] = useState<string>();
  const branches = [...new Map(me.groups.map((group) => [group.branchId, group.branchName]))];
  const branchId = child?.branchId ?? chosenBranchId ?? branches[0]?.[0];
  // On a Sunday the week that matters is the one about to start.
  const date = chosenDate ?? shiftDate(today, weekdayOf(today) === 6 ? 1 : 0);
  const week = useMenuWeek(branchId, date);
  const nothingToShow =
    me.role === 'parent' ? <NoChildLinked /> : <EmptyState icon="food-apple" title={t('noMenu')} />;
  return (
    <Page onRefresh={branchId ? week.refetch : undefined}>
      <PageHeader
        title={t('title')}
        eyebrow={child?.firstName}
        onBack={useBack()}
        right={<ChildSwitcher />}
      />
      {branches.length > 1 && (
        <ChipRow>
          {branches.map(([id, name]) => (
            <Chip
              key={id}
              label={format.text(name)}
              selected={id === branchId}
              onPress={() => setBranchId(id)}
            />
          ))}
        </ChipRow>
      )}
      {branchId ? (
        <>
          <WeekStepper date={date} onChange={setDate} />
          <QueryView query={week}>
            {(data) => <WeekTabs week={data} date={date} onChange={setDate} />}
          </QueryView>
        </>
      ) : (
        nothingToShow
      )}
    </Page>
  );
}
