import type { PaymentMethod } from '@kp/contract/rules/billing';
import type { CalendarDate, Month } from '@kp/contract/rules/time';

export interface PaymentsTables {
  /** One row for each month of a child in which something is due or was paid. */
  charges: {
    childId: string;
    month: Month;
    amount: number;
    /** The sum of the month's payments that stand, written with each of them. */
    paid: number;
    /** Set by an administrator, so it no longer follows the enrolments. */
    edited: boolean;
  };
  payments: {
    id: string;
    childId: string;
    enrolmentId: string | null;
    periodMonth: Month;
    amount: number;
    method: PaymentMethod;
    paidAt: CalendarDate;
    recordedBy: string;
    createdAt: string;
    voidedAt: string | null;
    voidReason: string | null;
  };
}
