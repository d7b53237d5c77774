import { dayOfMonth, lastDayOf, monthOf, shiftMonth, type CalendarDate, type Month } from './time';

// Amounts here are whole qəpik.

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export const PAYMENT_STATUSES = ['paid', 'partial', 'overdue', 'due'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export type Charge = { month: Month; amount: number; paid: number };

/** The last day on which a month's payment is still on time. */
export const payByDate = (month: Month) => dayOfMonth(month, 10);

/** The newest month whose payment day has passed. */
export const lastLateMonth = (today: CalendarDate): Month =>
  shiftMonth(monthOf(today), today > payByDate(monthOf(today)) ? 0 : -1);

export const remainderOf = ({ amount, paid }: Omit<Charge, 'month'>) => Math.max(0, amount - paid);

/** Something is still owed after the payment day, whether or not a part was paid. */
export const isLate = (charge: Charge, today: CalendarDate) =>
  remainderOf(charge) > 0 && today > payByDate(charge.month);

export function paymentStatusOf(charge: Charge, today: CalendarDate): PaymentStatus {
  if (charge.paid >= charge.amount) return 'paid';
  if (charge.paid > 0) return 'partial';
  return isLate(charge, today) ? 'overdue' : 'due';
}

/** Paying too much for one month does not settle another, so remainders are summed one by one. */
export const totalOf = (charges: readonly Charge[]) =>
  charges.reduce(
    (total, charge) => ({
      amount: total.amount + charge.amount,
      paid: total.paid + charge.paid,
      remainder: total.remainder + remainderOf(charge),
    }),
    { amount: 0, paid: 0, remainder: 0 },
  );

/** An enrolment that began before it was entered is billed from next month: nobody starts overdue. */
export const defaultBillingMonth = (startDate: CalendarDate, today: CalendarDate): Month =>
  startDate < today ? shiftMonth(monthOf(today), 1) : monthOf(startDate);

export type BilledEnrolment = {
  courseId: string | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  status: 'active' | 'paused' | 'ended';
  /** The first day of the pause. */
  pausedOn: CalendarDate | null;
  monthlyFee: number;
  billingFrom: Month;
};

function isBilledIn(month: Month, enrolment: BilledEnrolment) {
  const { startDate, endDate, status, pausedOn, billingFrom } = enrolment;
  if (billingFrom > month || startDate > lastDayOf(month)) return false;
  const firstDay = monthOf(startDate) === month ? startDate : dayOfMonth(month, 1);
  if (endDate === null ? status === 'ended' : endDate < firstDay) return false;
  return pausedOn === null ? status !== 'paused' : pausedOn > firstDay;
}

/** A move between groups, or a return to the same course, continues one place. */
const continues = (next: BilledEnrolment, previous: BilledEnrolment) =>
  next.courseId === previous.courseId &&
  previous.endDate !== null &&
  next.startDate > previous.startDate &&
  next.startDate >= previous.endDate;

/** The fees of one child's enrolments active in a month. A place counts once, at its latest fee. */
export function feesFor(month: Month, enrolments: readonly BilledEnrolment[]): number {
  const billed = enrolments.filter((enrolment) => isBilledIn(month, enrolment));
  return billed
    .filter((enrolment) => !billed.some((next) => continues(next, enrolment)))
    .reduce((sum, enrolment) => sum + enrolment.monthlyFee, 0);
}
