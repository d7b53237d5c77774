import { newId } from '../db/values';

export const paymentFor = (childId, more = {}) => ({
  clientId: newId(),
  childId,
  periodMonth: '2025-03',
  amount: '150.00',
  method: 'cash',
  paidAt: '2025-03-05',
  ...more,
});
