import { foldForSearch, searchWords } from '@kp/contract/rules/search';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

export type ListSearch = ReturnType<typeof useListSearch>;

export function useListSearch() {
  const [typed, setTyped] = useState('');
  const [text, setText] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return {
    typed,
    setTyped,
    /** What to ask the server for, once the typing pauses. */
    text,
    /** For `usePagedQuery`: the last list stays while the next loads, and no search is stored. */
    options: { keepPrevious: true, meta: { stored: !text } },
    /** For a short list that is searched on the device. */
    matches: (...texts: (string | undefined)[]) =>
      searchWords(typed).every((word) => foldForSearch(texts.join(' ')).includes(word)),
  };
}
