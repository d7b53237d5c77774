import { useState, type ReactNode } from 'react';
import Button from '../../../components/Button';
import { useKitWords } from '../../../i18n/words/kit';

type Props<Item> = { items: Item[]; first: number; children: (shown: Item[]) => ReactNode };

const BATCH = 24;

/** Draws the head of a long list, so that a keystroke costs the same in a catalogue of any size. */
export default function Batched<Item>({ items, first, children }: Props<Item>) {
  const t = useKitWords();
  const [limit, setLimit] = useState(first);
  const left = items.length - limit;
  return (
    <>
      {children(items.slice(0, limit))}
      {left > 0 && (
        <Button
          variant="secondary"
          label={`${t('loadMore')} (${left})`}
          onPress={() => setLimit(limit + BATCH)}
        />
      )}
    </>
  );
}
