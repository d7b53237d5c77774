import type { ReactNode } from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryView, { type QueryState } from '../../../components/QueryView';
import Row, { type RowProps } from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import { useKitWords } from '../../../i18n/words/kit';
import type { ListSearch } from './useListSearch';

type Props<Item> = {
  title: string;
  search: ListSearch;
  query: QueryState<Item[]> & { hasNextPage: boolean; loadMore: () => void };
  rowOf: (item: Item) => RowProps;
  footer?: ReactNode;
  onChoose: (item: Item) => void;
  onClose: () => void;
};

/** Picks one record of a list too long to load, such as the children. */
export default function SearchSheet<Item extends { id: string }>(props: Props<Item>) {
  const { search, query, rowOf, onChoose, ...sheet } = props;
  const t = useKitWords();
  return (
    <Sheet
      {...sheet}
      visible
      header={<SearchField value={search.typed} onChange={search.setTyped} />}
    >
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="magnify"
              hue="gray"
              title={t(search.text ? 'nothingFound' : 'noOptions')}
            />
          ) : (
            <RowGroup>
              {items.map((item) => (
                <Row key={item.id} {...rowOf(item)} onPress={() => onChoose(item)} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button label={t('loadMore')} variant="ghost" onPress={query.loadMore} />
      )}
    </Sheet>
  );
}
