import { useState } from 'react';
import Button from '../../../components/Button';
import Pill from '../../../components/Pill';
import Row, { type RowProps } from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import { useKitWords } from '../../../i18n/words/kit';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

type Props<Item> = { title: string; items: Item[]; rowOf: (item: Item) => RowProps };

/** A counted section that may hold thousands of rows, shown a batch at a time. */
export default function GrowingRows<Item>({ title, items, rowOf }: Props<Item>) {
  const t = useKitWords();
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} right={<Pill label={String(items.length)} />} />
      <RowGroup>
        {items.slice(0, limit).map((item, index) => (
          <Row key={index} {...rowOf(item)} />
        ))}
      </RowGroup>
      {items.length > limit && (
        <Button label={t('loadMore')} variant="ghost" onPress={() => setLimit(limit + MORE_ROWS)} />
      )}
    </>
  );
}
