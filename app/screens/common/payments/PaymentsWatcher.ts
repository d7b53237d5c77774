import { useEffect } from 'react';
import { invalidate } from '../../../queries/routes';
import { onFrame } from '../../../services/socket';

export default function PaymentsWatcher() {
  useEffect(
    () =>
      onFrame('payments.changed', ({ childId }) => {
        const child = { params: { id: childId } };
        void invalidate('GET /children/:id/payments', child);
        void invalidate('GET /children/:id/days/:date', child);
        void invalidate('GET /charges');
        void invalidate('GET /charges/totals');
      }),
    [],
  );
  return null;
}
