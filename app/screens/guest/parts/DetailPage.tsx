import type { Branch } from '@kp/contract/api/catalogue';
import type { Translated } from '@kp/contract/rules/language';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useShellWords } from '../../../i18n/words/shell';
import { useCatalogue } from '../../../queries/catalogue';
import { useBack } from '../../common/routing';
import EstimateBar, { useEstimate } from '../branch/EstimateBar';

type Listed = { id: string } & ({ name: Translated } | { title: Translated });

type Props<Item> = {
  id: string;
  /** Where in a branch to look for it. */
  among: (branch: Branch) => Item[];
  children: (item: Item, branch: Branch) => ReactNode;
};

function Found({
  branch,
  title,
  children,
}: {
  branch: Branch;
  title: string;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const { refetch } = useCatalogue();
  const estimate = useEstimate(branch);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Page
      onRefresh={refetch}
      footer={estimate.chosen.length > 0 && <EstimateBar branch={branch} estimate={estimate} />}
    >
      {children}
    </Page>
  );
}

/** The page of one branch, course or service, with its branch's running cost at the foot. */
export default function DetailPage<Item extends Listed>({ id, among, children }: Props<Item>) {
  const t = useCatalogueWords();
  const tabs = useShellWords();
  const format = useFormat();
  const navigation = useNavigation();
  const onBack = useBack();
  const query = useCatalogue();
  const isWanted = (item: Item) => item.id === id.toLowerCase();
  const branch = query.data?.branches.find((candidate) => among(candidate).some(isWanted));
  const item = branch && among(branch).find(isWanted);
  if (branch && item) {
    return (
      <Found branch={branch} title={format.text('name' in item ? item.name : item.title)}>
        {children(item, branch)}
      </Found>
    );
  }
  // A stored catalogue may be older than the link, so only a fresh one can say "withdrawn".
  return (
    <Page onRefresh={query.refetch}>
      <PageHeader
        title={format.text(query.data?.institution.name) || tabs('Branches')}
        onBack={onBack}
      />
      <QueryView query={query.error ? { ...query, data: undefined } : query}>
        {() =>
          query.isFetching ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="home-search"
              title={t('withdrawn')}
              text={t('withdrawnText')}
              action={{ label: t('seeBranches'), onPress: () => navigation.navigate('Branches') }}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
