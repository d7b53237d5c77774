import { filtersToLoosen } from '@kp/contract/rules/finding';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';

type Props<Filters> = {
  typed: string;
  filters: Filters;
  labels: Record<keyof Filters, string>;
  countWith: (filters: Filters) => number;
  onClear: (names: (keyof Filters)[]) => void;
};

/** Says what stands in the way: one filter, several of them, or the words typed. */
export default function NoResults<Filters extends object>({
  typed,
  filters,
  labels,
  countWith,
  onClear,
}: Props<Filters>) {
  const t = useFindingWords();
  const names = Object.keys(filters) as (keyof Filters)[];
  const unfiltered = names.reduce((rest, name) => ({ ...rest, [name]: null }), filters);
  if (countWith(unfiltered) === 0) {
    return (
      <EmptyState
        icon="magnify"
        hue="gray"
        title={t('nothingFor', { typed: typed.trim() })}
        text={t('tryFewer')}
      />
    );
  }
  const loose = filtersToLoosen(filters, countWith);
  return (
    <View aria-live="polite" className="w-full max-w-sm gap-2 self-center">
      <View className="-mb-5">
        <EmptyState
          icon="filter-variant"
          title={t('nothingMatches')}
          text={loose.length > 0 ? t('loosen') : undefined}
        />
      </View>
      {loose.map(({ name, count }) => (
        <Button
          key={String(name)}
          variant="secondary"
          label={t('without', { filter: labels[name], total: count })}
          onPress={() => onClear([name])}
        />
      ))}
      <Button variant="ghost" label={t('clearFilters')} onPress={() => onClear(names)} />
    </View>
  );
}
