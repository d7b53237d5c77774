import { useState, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import { useOffline } from '../../../components/connection';
import EmptyState from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import PagedList from '../../../components/PagedList';
import PageHeader from '../../../components/PageHeader';
import type { QueryState } from '../../../components/QueryView';
import SearchField from '../../../components/SearchField';
import { useKitWords } from '../../../i18n/words/kit';
import { useRecordWords } from '../../../i18n/words/records';
import { useBack } from '../../common/routing';
import { PhoneRow, TableHead, TableRow, type RecordLook } from './RecordRow';
import type { ListSearch } from './useListSearch';

/** A form for a new record, or for `record`. */
export type EditorProps<Item> = { record?: Item; onClose: () => void };

type Props<Item> = RecordLook<Item> & {
  title: string;
  eyebrow?: string;
  /** From `usePagedQuery`, or any query whose data is the whole list. */
  query: QueryState<Item[]>;
  keyOf?: (item: Item) => string;
  search?: ListSearch;
  /** Chips under the search, such as a FilterChip. */
  filters?: ReactNode;
  /** Above the rows, and scrolls with them. */
  summary?: ReactNode;
  /** Beside the add button. */
  actions?: ReactNode;
  empty: { icon: IconName; title: string; text?: string };
  /** Names the add button, which is left out without it. */
  addLabel?: string;
  /** Opens on add and on a row, unless `onAdd` or `onOpen` does something else. */
  Editor?: ComponentType<EditorProps<Item>>;
  onAdd?: () => void;
  onOpen?: (item: Item) => void;
};

const TABLE_FROM_WIDTH = 860;
const ONE_PAGE = {
  hasNextPage: false,
  isFetching: false,
  isFetchNextPageError: false,
  fetchNextPage: () => undefined,
};

/** The screen of one kind of record: a searchable, paged list and its form. */
export default function RecordsPage<Item extends object>(props: Props<Item>) {
  const { query, search, filters, summary, addLabel, Editor, columns, leading, marks } = props;
  const kit = useKitWords();
  const t = useRecordWords();
  const offline = useOffline();
  const { width, fontScale } = useWindowDimensions();
  const [editing, setEditing] = useState<{ record?: Item }>();
  const isTable = width / fontScale >= TABLE_FROM_WIDTH;
  const look = { columns, leading, marks };
  const Line = isTable ? TableRow : PhoneRow;
  const open = props.onOpen ?? (Editor && ((record: Item) => setEditing({ record })));
  const add = addLabel && { label: addLabel, onPress: props.onAdd ?? (() => setEditing({})) };
  const AddButton = isTable ? Button : IconButton;

  const header = (
    <>
      <PageHeader
        title={props.title}
        eyebrow={props.eyebrow}
        onBack={useBack()}
        right={
          <>
            {props.actions}
            {add && <AddButton {...add} icon="plus" variant="primary" disabled={offline} />}
          </>
        }
      />
      {search && <SearchField value={search.typed} onChange={search.setTyped} />}
      {filters && <ChipRow>{filters}</ChipRow>}
    </>
  );
  const tableHead = isTable && Boolean(query.data?.length) && <TableHead {...look} />;
  return (
    <Page scroll={false} width={isTable ? 'wide' : 'column'} header={header}>
      <PagedList
        query={{ ...ONE_PAGE, ...query }}
        keyOf={props.keyOf}
        header={
          (summary || tableHead) && (
            <>
              {summary}
              {tableHead}
            </>
          )
        }
        renderItem={(item) => <Line {...look} item={item} onPress={open && (() => open(item))} />}
        empty={
          search?.text ? (
            <EmptyState
              icon="magnify"
              hue="gray"
              title={kit('nothingFound')}
              text={t('searchHint')}
            />
          ) : (
            <EmptyState {...props.empty} hue="cyan" />
          )
        }
      />
      {editing && Editor && <Editor {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
