import { useEffect } from 'react';
import { invalidate } from '../../queries/routes';
import { onFrame } from '../../services/socket';

/** A changed menu or event shows on its own screen and on the child's day. */
export default function PlansWatcher() {
  useEffect(
    () =>
      onFrame('plans.changed', () => {
        void invalidate('GET /branches/:id/menu-weeks/:date');
        void invalidate('GET /children/:id/events');
        void invalidate('GET /events/:id');
        void invalidate('GET /children/:id/days/:date');
      }),
    [],
  );
  return null;
}
