import Button from '../../../components/Button';
import { useKitWords } from '../../../i18n/words/kit';

type List = { hasNextPage: boolean; isFetchingNextPage: boolean; loadMore: () => void };

export default function ShowMore({ list }: { list: List }) {
  const kit = useKitWords();
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={kit('loadMore')}
      busy={list.isFetchingNextPage}
      onPress={list.loadMore}
    />
  );
}
