import type { NewCareEntry } from '@kp/contract/api/care';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useAddCare } from '../../../queries/roster';
import { offeringToReplace } from '../questions';

/** Saves new entries. Trying the same ones again after a lost reply makes no doubles. */
export function useSaveCare() {
  const add = useAddCare();
  const attempt = useRef({ content: '', clientId: '' });
  return async (entries: NewCareEntry[]) => {
    const content = JSON.stringify(entries.map((entry) => ({ ...entry, at: null })));
    if (content !== attempt.current.content) attempt.current = { content, clientId: randomUUID() };
    await offeringToReplace((conflicts) => {
      const replacing = entries.map((entry) => {
        const own = conflicts.filter(({ childId }) => childId === entry.childId);
        return { ...entry, replaces: [...(entry.replaces ?? []), ...own.map(({ id }) => id)] };
      });
      return add.mutateAsync({ body: { clientId: attempt.current.clientId, entries: replacing } });
    });
    attempt.current.content = '';
  };
}
