import { FlashList } from '@shopify/flash-list';
import type { ReactNode, ReactElement } from 'react';
import { View } from 'react-native';
import { WIDTHS } from '../config/tokens';
import { useKitWords } from '../i18n/words/kit';
import Button from './Button';
import { useBottomRoom, usePullToRefresh } from './pageHooks';
import QueryView, { type QueryState } from './QueryView';

/** The part of a `usePagedQuery` result that the list reads. */
type PagedQuery<Item> = QueryState<Item[]> & {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  /** The item's `id` by default. */
  keyOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
  /** Space between cards, in place of the hairline between rows. */
  spaced?: boolean;
};

const Hairline = () => <View className="h-px bg-fill" />;
const Space = () => <View className="h-3" />;

/** A virtualised list that loads more as it scrolls. Its Page has `scroll={false}`. */
export default function PagedList<Item extends object>({
  query,
  renderItem,
  keyOf,
  header,
  empty,
  spaced,
}: Props<Item>) {
  const t = useKitWords();
  const bottomRoom = useBottomRoom();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const items = query.data ?? [];
  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  };
  return (
    <View className="-mx-5 flex-1">
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={keyOf ?? ((item, index) => String('id' in item ? item.id : index))}
        renderItem={({ item, index }) => renderItem(item, index, items)}
        ItemSeparatorComponent={spaced ? Space : Hairline}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('loadMore')}
              variant="ghost"
              busy={query.isFetching}
              onPress={() => query.fetchNextPage()}
            />
          ) : null
        }
        onEndReached={handleEndReached}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: WIDTHS.gutter, paddingBottom: bottomRoom + 24 }}
      />
    </View>
  );
}
