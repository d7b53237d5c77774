import { sortKeyOf } from '@kp/contract/rules/names';
import { foldForSearch } from '@kp/contract/rules/search';

/** Time-ordered, so that new rows sit together in every index. */
export { v7 as newId } from 'uuid';

export const nameColumns = (name: string, ...alsoFoundBy: string[]) => ({
  sortKey: sortKeyOf(name),
  search: foldForSearch([name, ...alsoFoundBy].join(' ')),
});

/** Arrays and plain objects go to `jsonb` columns as text. */
export const jsonParameter = (value: unknown) =>
  Array.isArray(value) || value?.constructor === Object ? JSON.stringify(value) : value;

export function* chunksOf<Item>(items: readonly Item[], size = 500) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
