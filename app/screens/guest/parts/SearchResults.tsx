import type { searchCatalogue } from '@kp/contract/rules/finding';
import type { ReactElement } from 'react';
import Pill from '../../../components/Pill';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useShellWords } from '../../../i18n/words/shell';
import Batched from './Batched';
import BranchRow from './BranchRow';
import OfferRow from './OfferRow';
import type { OfferProps } from './PickButton';

type GroupProps<Item> = { title: string; items: Item[]; render: (item: Item) => ReactElement };

function Group<Item>({ title, items, render }: GroupProps<Item>) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} right={<Pill label={String(items.length)} />} />
      <Batched items={items} first={4}>
        {(shown) => <RowGroup>{shown.map(render)}</RowGroup>}
      </Batched>
    </>
  );
}

const offerRow = (found: OfferProps) => <OfferRow key={found.item.id} {...found} />;

export default function SearchResults({ found }: { found: ReturnType<typeof searchCatalogue> }) {
  const t = useCatalogueWords();
  const tabs = useShellWords();
  const ofKind = (kind: string) => found.courses.filter(({ item }) => item.kind === kind);
  return (
    <>
      <Group
        title={tabs('Branches')}
        items={found.branches}
        render={(branch) => <BranchRow key={branch.id} branch={branch} />}
      />
      <Group title={t('programmes')} items={ofKind('programme')} render={offerRow} />
      <Group title={tabs('Courses')} items={ofKind('course')} render={offerRow} />
      <Group title={t('services')} items={found.services} render={offerRow} />
    </>
  );
}
