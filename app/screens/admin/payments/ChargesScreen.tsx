import type { ChargeFilter } from '@kp/contract/api/payments';
import { formatDateDigits } from '@kp/contract/rules/dateWords';
import { toQepik } from '@kp/contract/rules/money';
import { monthOf } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import { useOffline } from '../../../components/connection';
import HeroCard from '../../../components/HeroCard';
import IconButton from '../../../components/IconButton';
import MonthStepper from '../../../components/MonthStepper';
import { toast } from '../../../components/overlays';
import { useFormat, useToday } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { useExportCharges } from '../../../queries/chargesExport';
import { usePagedQuery, useRouteQuery } from '../../../queries/routes';
import StatusPills from '../../common/payments/StatusPills';
import ChildPicker from '../records/ChildPicker';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import { useListSearch } from '../records/useListSearch';

function MonthTotals({ month, branchId }: Pick<ChargeFilter, 'month' | 'branchId'>) {
  const t = usePaymentWords();
  const format = useFormat();
  const { data } = useRouteQuery('GET /charges/totals', { query: { month, branchId } });
  if (!data || toQepik(data.due) + toQepik(data.paid) === 0) return null;
  const isSettled = data.unpaidCount === 0;
  return (
    <HeroCard
      hue={isSettled ? 'green' : 'cyan'}
      icon="wallet"
      title={isSettled ? t('settled') : t('unpaidTotal', { amount: format.money(data.remainder) })}
      subtitle={isSettled ? undefined : t('owing', { count: data.unpaidCount })}
      figures={[
        { icon: 'file-document-outline', label: t('charged'), value: format.money(data.due) },
        { icon: 'check-circle', label: t('paid'), value: format.money(data.paid) },
      ]}
    />
  );
}

export default function ChargesScreen() {
  const t = usePaymentWords();
  const people = usePeopleWords();
  const words = useRecordWords();
  const format = useFormat();
  const navigation = useNavigation();
  const offline = useOffline();
  const search = useListSearch();
  const { branchId, filter: branchFilter, nameOf } = useBranches();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [show, setShow] = useState<ChargeFilter['show']>('all');
  const [picking, setPicking] = useState(false);
  const filter = { month, branchId, show, search: search.text };
  // One month's sums must never stand under another month's name, so only a search keeps the list.
  const query = usePagedQuery(
    'GET /charges',
    { query: filter },
    { ...search.options, keepPrevious: Boolean(search.text) },
  );
  const exporting = useExportCharges();
  const openChild = ({ id }: { id: string }) => {
    setPicking(false);
    navigation.navigate('ChildPayments', { childId: id });
  };
  const handleExport = () =>
    exporting.mutate(
      { ...filter, language: format.language },
      { onError: (error) => toast(error.message, { failed: true }) },
    );

  return (
    <>
      <RecordsPage
        title={t('title')}
        query={query}
        search={search}
        filters={
          <>
            {branchFilter}
            {(['unpaid', 'paid'] as const).map((only) => (
              <Chip
                key={only}
                role="checkbox"
                label={t(only)}
                selected={show === only}
                onPress={() => setShow(show === only ? 'all' : only)}
              />
            ))}
          </>
        }
        summary={
          <>
            <MonthStepper years month={month} onChange={setMonth} />
            {!search.text && <MonthTotals month={month} branchId={branchId} />}
          </>
        }
        actions={
          <IconButton
            icon="download"
            label={t('export')}
            disabled={offline || exporting.isPending || !query.data?.length}
            onPress={handleExport}
          />
        }
        columns={[
          { title: words('child'), text: (charge) => charge.name },
          { title: people('birthDate'), text: (charge) => formatDateDigits(charge.birthDate) },
          { title: words('branch'), text: (charge) => nameOf(charge.branchId) },
          { title: t('charged'), text: (charge) => format.money(charge.due), phone: 'hidden' },
          { title: t('paid'), text: (charge) => format.money(charge.paid), phone: 'hidden' },
          {
            title: t('remainder'),
            text: (charge) => (charge.status === 'paid' ? null : format.money(charge.remainder)),
            phone: 'trailing',
          },
        ]}
        marks={(charge) => <StatusPills {...charge} />}
        empty={{ icon: 'wallet', title: t('noChargesTitle'), text: t('noChargesText') }}
        addLabel={t('record')}
        onAdd={() => setPicking(true)}
        onOpen={openChild}
      />
      {picking && <ChildPicker onChoose={openChild} onClose={() => setPicking(false)} />}
    </>
  );
}
