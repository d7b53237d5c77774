import type { Roster, RosterChild } from '@kp/contract/api/attendance';
import { napForm } from '@kp/contract/api/care';
import { listedName } from '@kp/contract/rules/namesakes';
import { hasSlept, whoIs } from '@kp/contract/rules/roster';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import CheckboxRow from '../../components/CheckboxRow';
import EmptyState from '../../components/EmptyState';
import { FormTime, SubmitButton, useSchemaForm } from '../../components/form';
import IconButton from '../../components/IconButton';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useFormat, useNow } from '../../i18n';
import { useCareEntryWords } from '../../i18n/words/careEntry';
import { useStartNaps } from '../../queries/roster';
import { dotted } from '../common/day/itemText';
import { useBack, type ScreenProps } from '../common/routing';
import Sleepers from './care/Sleepers';
import { useSaveCare } from './care/useSaveCare';
import WithRoster from './care/WithRoster';
import { askIfLater } from './questions';
import { ChildFace } from './roster/ChildMarks';

const idsOf = (children: RosterChild[]) => children.map(({ id }) => id);

const napsOf = ({ entries }: RosterChild) =>
  entries
    .flatMap(({ type, detail }) => (type === 'sleep' ? `${detail.start}–${detail.end}` : []))
    .join(', ');

function NapRoom({ roster }: { roster: Roster }) {
  const t = useCareEntryWords();
  const format = useFormat();
  const navigation = useNavigation();
  const [saveCare, startNaps] = [useSaveCare(), useStartNaps()];
  const asleep = roster.children.filter(({ nap }) => nap);
  const awake = whoIs(roster.children, 'here').filter(({ nap }) => !nap);
  // At the start of quiet time the whole room lies down. Later it is one child or two.
  const [ticked, setTicked] = useState(() =>
    asleep.some(({ nap }) => nap?.date === roster.date) || awake.some(hasSlept) ? [] : idsOf(awake),
  );
  const childIds = idsOf(awake).filter((id) => ticked.includes(id));
  const [timed, setTimed] = useState(false);
  const form = useSchemaForm(napForm, { start: '', end: '' });
  const typedEnd = useWatch({ control: form.control, name: 'end' });
  const count = childIds.length;

  async function handleSave({ start, end }: z.output<typeof napForm>) {
    await askIfLater(roster.date, start, end);
    if (start && end) {
      const at = format.instant(roster.date, end);
      await saveCare(
        childIds.map((childId) => ({ childId, type: 'sleep', at, detail: { start, end } })),
      );
    } else await startNaps.mutateAsync({ body: { childIds, start: start ?? undefined } });
    toast(end ? t('savedFor', { count }) : t('started'));
    navigation.goBack();
  }

  return (
    <Page
      footer={
        count > 0 && (
          <SubmitButton
            form={form}
            label={t(typedEnd ? 'saveFor' : 'startFor', { count })}
            onPress={form.submit(handleSave)}
          />
        )
      }
    >
      <PageHeader
        eyebrow={dotted(roster.name, useNow().time)}
        title={t('sleep')}
        onBack={useBack()}
        right={
          !timed &&
          awake.length > 0 && (
            <IconButton
              icon="clock-edit-outline"
              label={t('otherTimes')}
              onPress={() => setTimed(true)}
            />
          )
        }
      />
      {timed && (
        <>
          <FormTime form={form} name="start" label={t('start')} hint={t('blankIsNow')} />
          <FormTime form={form} name="end" label={t('end')} hint={t('blankIsTimer')} />
        </>
      )}
      {asleep.length > 0 && <SectionHeading title={t('asleep')} />}
      <Sleepers asleep={asleep} />
      {awake.length > 0 && (
        <>
          <SectionHeading
            title={t('awake')}
            right={
              <Pill
                hue="indigo"
                label={t(count > 0 ? 'selectNone' : 'selectAll')}
                onPress={() => setTicked(count > 0 ? [] : idsOf(awake))}
              />
            }
          />
          <RowGroup>
            {awake.map((child) => (
              <CheckboxRow
                key={child.id}
                title={listedName(child)}
                subtitle={napsOf(child) || t('noNap')}
                leading={<ChildFace child={child} />}
                value={ticked.includes(child.id)}
                onChange={(on) =>
                  setTicked(on ? [...ticked, child.id] : ticked.filter((id) => id !== child.id))
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {asleep.length + awake.length === 0 && (
        <EmptyState icon="sleep" hue="indigo" title={t('nobody')} text={t('nobodyText')} />
      )}
    </Page>
  );
}

export default function GroupNapScreen({ route }: ScreenProps<'GroupNap'>) {
  const t = useCareEntryWords();
  return (
    <WithRoster groupId={route.params.groupId} title={t('sleep')}>
      {(roster) => <NapRoom key={roster.date} roster={roster} />}
    </WithRoster>
  );
}
