import type { Role } from '@kp/contract/api/values';
import { ruleOn, visibleRows } from './rules';
import { seesChild } from './visibility';

/** Teachers never see a family's money. */
export const PAYERS_AND_ADMINS: readonly Role[] = ['parent', 'admin'];

export const onPayment = ruleOn(
  visibleRows('payments', (viewer) => seesChild(viewer, 'payments.childId')),
);
