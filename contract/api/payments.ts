import { z } from 'zod';
import { PAYMENT_METHODS, PAYMENT_STATUSES } from '../rules/billing';
import { toQepik } from '../rules/money';
import { defineRoutes } from './route';
import {
  calendarDate,
  dateOut,
  doneOut,
  id,
  idParams,
  language,
  money,
  month,
  optionalText,
  pageOf,
  pageQuery,
  text,
  translatedOut,
} from './values';

const method = z.enum(PAYMENT_METHODS);

export const paymentBody = z.object({
  clientId: id,
  childId: id,
  periodMonth: month,
  amount: money.refine((amount) => toQepik(amount) > 0, 'payment_zero'),
  method,
  paidAt: calendarDate,
  enrolmentId: id.nullish(),
  /** What was due, for a month that has no charge yet. It never replaces a charge. */
  due: money.optional(),
});
export const chargeBody = z.object({ amount: money });
export const voidBody = z.object({ reason: text(300) });

const paymentOut = z.object({
  id: z.string(),
  childId: z.string(),
  enrolmentId: z.string().nullable(),
  periodMonth: z.string(),
  amount: z.string(),
  currency: z.literal('AZN'),
  method,
  paidAt: dateOut,
  /** Only administrators get voided payments. */
  voidReason: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentOut>;

const sums = z.object({ due: z.string(), paid: z.string(), remainder: z.string() });
export type PaymentSums = z.infer<typeof sums>;

export const monthBalanceOut = sums.extend({
  month: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  late: z.boolean(),
});
export type MonthBalance = z.infer<typeof monthBalanceOut>;

const statementOut = z.object({
  childName: z.string(),
  /** Newest first. `charged` is false where something was paid but nothing was set as due. */
  months: z.array(
    monthBalanceOut.extend({
      charged: z.boolean(),
      edited: z.boolean(),
      payments: z.array(paymentOut),
    }),
  ),
  years: z.array(sums.extend({ year: z.string() })),
  /** What is unpaid for this month and earlier ones. */
  owed: z.string(),
  enrolments: z.array(z.object({ id: z.string(), title: translatedOut, monthlyFee: z.string() })),
});
export type Statement = z.infer<typeof statementOut>;
export type StatementMonth = Statement['months'][number];

const childChargeOut = monthBalanceOut.extend({
  id: z.string(),
  name: z.string(),
  /** Tells namesakes apart. */
  birthDate: dateOut,
  branchId: z.string(),
});
export type ChildCharge = z.infer<typeof childChargeOut>;

const chargeParams = z.object({ id, month });
const monthFilter = z.object({ month, branchId: id.optional() });
const chargeFilter = monthFilter.extend({
  show: z.enum(['all', 'unpaid', 'paid']).default('all'),
  search: optionalText(100).optional(),
});
export type ChargeFilter = z.output<typeof chargeFilter>;

export const paymentsRoutes = defineRoutes({
  'GET /children/:id/payments': {
    summary: 'Each month with a charge or a payment, and totals by year',
    params: idParams,
    reply: statementOut,
  },
  'PUT /children/:id/charges/:month': {
    summary: 'Set what is due for a month',
    params: chargeParams,
    body: chargeBody,
    reply: monthBalanceOut,
  },
  'DELETE /children/:id/charges/:month': {
    summary: 'Drop the amount that was set; the current month follows the enrolments again',
    params: chargeParams,
    reply: doneOut,
  },
  'POST /payments': { summary: 'Record a payment', body: paymentBody, reply: paymentOut },
  'POST /payments/:id/void': {
    summary: 'Void a mistaken payment',
    params: idParams,
    body: voidBody,
    reply: paymentOut,
  },
  'GET /charges': {
    summary: 'Who owes what for a month, by name; `id` is the child’s',
    query: chargeFilter.extend(pageQuery.shape),
    reply: pageOf(childChargeOut),
  },
  'GET /charges/totals': {
    summary: 'What is due, paid and unpaid for a month',
    query: monthFilter,
    reply: sums.extend({ unpaidCount: z.number() }),
  },
  'GET /charges/export': {
    summary: 'A month’s list as CSV for Excel',
    query: chargeFilter.extend({ language: language.optional() }),
    reply: 'bytes',
  },
});
