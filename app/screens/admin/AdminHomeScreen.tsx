import type { RouteReply } from '@kp/contract/api/index';
import { monthOf } from '@kp/contract/rules/time';
import ChipRow from '../../components/ChipRow';
import HeroCard from '../../components/HeroCard';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import TileGrid from '../../components/TileGrid';
import { hueFor } from '../../config/tokens';
import { useFormat, useToday } from '../../i18n';
import { useAdminHomeWords } from '../../i18n/words/adminHome';
import { refetchVisible } from '../../queries/client';
import { useOverview } from '../../queries/people';
import { useRouteQuery } from '../../queries/routes';
import { useExtensions } from '../common/extensions';
import InboxBell from '../common/InboxBell';
import { useOpenRoute } from '../common/routing';
import SetUpSteps from './people/SetUpSteps';
import { useBranches } from './records/useBranches';

type Overview = RouteReply<'GET /console/overview'>;

const FIRST_TILES = 4;

function UnpaidRow({ branchId }: { branchId?: string }) {
  const t = useAdminHomeWords();
  const format = useFormat();
  const open = useOpenRoute();
  const month = monthOf(useToday());
  const totals = useRouteQuery('GET /charges/totals', { query: { month, branchId } });
  return (
    <QueryView query={totals} skeleton={null}>
      {({ remainder, unpaidCount }) => (
        <RowGroup>
          <Row
            icon="wallet"
            hue={unpaidCount > 0 ? 'red' : 'green'}
            title={
              unpaidCount > 0
                ? t('unpaid', { amount: format.money(remainder) })
                : t('nothingUnpaid')
            }
            subtitle={format.capitalise(format.month(month))}
            onPress={() => open('Charges')}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}

function Today({ overview: { attendance, groups } }: { overview: Overview }) {
  const t = useAdminHomeWords();
  const format = useFormat();
  const open = useOpenRoute();
  const branches = useBranches();
  const tiles = useExtensions().tiles.slice(0, FIRST_TILES);
  return (
    <>
      <HeroCard
        hue="cyan"
        icon="account-group"
        title={t('hereOf', { here: attendance.here, total: attendance.enrolled })}
        subtitle={t('attendance')}
        figures={[
          { icon: 'check-circle', value: attendance.here, label: t('here') },
          { icon: 'home', value: attendance.left, label: t('left') },
          { icon: 'calendar-remove', value: attendance.away, label: t('away') },
          { icon: 'clock-outline', value: attendance.unrecorded, label: t('unrecorded') },
        ]}
      />
      <UnpaidRow branchId={branches.branchId} />
      <TileGrid
        tiles={tiles.map(({ screen, title, icon, hue }) => ({
          key: screen,
          title: format.text(title),
          icon,
          hue,
          onPress: () => open(screen),
        }))}
      />
      {groups.length > 0 && (
        <>
          <SectionHeading title={t('groupsToday')} />
          <RowGroup>
            {groups.map(({ id, name, branchId, attendance: { here, enrolled } }) => (
              <Row
                key={id}
                icon="account-group"
                hue={hueFor(id)}
                title={name}
                subtitle={branches.nameOf(branchId)}
                trailing={`${here} / ${enrolled}`}
                chevron
                onPress={() => open('Roster', { groupId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export default function AdminHomeScreen() {
  const t = useAdminHomeWords();
  const format = useFormat();
  const { branchId, filter } = useBranches();
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader
        eyebrow={format.weekdayAndDay(useToday())}
        title={t('title')}
        right={<InboxBell />}
      />
      {filter && <ChipRow>{filter}</ChipRow>}
      <QueryView query={useOverview(branchId)}>
        {(overview) => (
          <>
            {!(overview.hasChildren && overview.hasTaughtGroups) && <SetUpSteps {...overview} />}
            {overview.hasChildren && <Today overview={overview} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
