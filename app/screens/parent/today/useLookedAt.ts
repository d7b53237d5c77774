import { useEffect, useState } from 'react';
import { createUserStore } from '../../../stores/userStore';

/** By child: the server's time of the newest day that this parent had on screen. */
const useLooks = createUserStore<Record<string, string>>('lastLooks', {});

/**
 * When the parent last looked before the present look, which lasts while they stay on this child.
 * `shownAsOf` is the time of what is on screen now.
 */
export function useLookedAt(childId: string, watched: boolean, shownAsOf: string | undefined) {
  const begin = () => ({ childId, watched, before: useLooks.getState()[childId] });
  const [look, setLook] = useState(begin);
  if (look.childId !== childId || look.watched !== watched) setLook(begin());

  useEffect(() => {
    if (watched && shownAsOf && shownAsOf > (useLooks.getState()[childId] ?? '')) {
      useLooks.setState({ [childId]: shownAsOf });
    }
  }, [childId, watched, shownAsOf]);
  return look.before;
}
