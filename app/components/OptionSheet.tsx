import { foldForSearch, searchWords } from '@kp/contract/rules/search';
import { useState, type ReactElement } from 'react';
import { useKitWords } from '../i18n/words/kit';
import Button from './Button';
import EmptyState from './EmptyState';
import RowGroup from './RowGroup';
import SearchField from './SearchField';
import Sheet, { type SheetProps } from './Sheet';
import type { Option } from './types';

type Props<Value> = Omit<SheetProps, 'children' | 'header'> & {
  options: readonly Option<Value>[];
  radio?: boolean;
  renderOption: (option: Option<Value>) => ReactElement;
};

const SEARCH_FROM = 10;
const BATCH = 50;

/** A sheet of options, with a search once there are many. */
export default function OptionSheet<Value>({
  options,
  radio,
  renderOption,
  ...sheet
}: Props<Value>) {
  const t = useKitWords();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(BATCH);
  const words = searchWords(query);
  const matches = (option: Option<Value>) => {
    const folded = foldForSearch(`${option.label} ${option.detail ?? ''}`);
    return words.every((word) => folded.includes(word));
  };
  const found = words.length > 0 ? options.filter(matches) : options;
  return (
    <Sheet
      {...sheet}
      header={options.length >= SEARCH_FROM && <SearchField value={query} onChange={setQuery} />}
    >
      {found.length > 0 ? (
        <RowGroup radioLabel={radio ? sheet.title : undefined}>
          {found.slice(0, limit).map(renderOption)}
        </RowGroup>
      ) : (
        <EmptyState icon="magnify" hue="gray" title={t(query ? 'nothingFound' : 'noOptions')} />
      )}
      {found.length > limit && (
        <Button label={t('loadMore')} variant="ghost" onPress={() => setLimit(limit + BATCH)} />
      )}
    </Sheet>
  );
}
