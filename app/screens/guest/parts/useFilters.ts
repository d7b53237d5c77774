import { useState } from 'react';
import { setChildAge, useChildAge } from '../../../stores/browsing';

/** A screen's filters, null when off. The child's age is one of them, and is shared by all screens. */
export function useFilters<Own extends object>(initial: Own) {
  const age = useChildAge();
  const [own, setOwn] = useState(initial);
  const change = (some: Partial<Own>) => setOwn((before) => ({ ...before, ...some }));
  const clear = (names: (keyof Own | 'age')[]) =>
    names.forEach((name) =>
      name === 'age' ? setChildAge(null) : change({ [name]: null } as Partial<Own>),
    );
  return { filters: { ...own, age }, change, clear };
}
