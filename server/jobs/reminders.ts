import { isLate, payByDate, remainderOf } from '@kp/contract/rules/billing';
import { formatDay, formatMonth } from '@kp/contract/rules/dateWords';
import {
  fillTemplate,
  inEveryLanguage,
  pickText,
  type Language,
  type TemplateValues,
} from '@kp/contract/rules/language';
import { formatMoney, fromQepik } from '@kp/contract/rules/money';
import { dayOfMonth, monthOf, shiftDate } from '@kp/contract/rules/time';
import { sql } from 'kysely';
import { recipientsOf } from '../features/announcements/audience';
import { transact, type Change } from '../live/change';
import type { Context } from '../live/context';
import type { Job } from './job';

const DAYTIME = { from: '09:00', until: '20:00' };
const FIRST_REMINDER_DAY = 8;

const WORDS = {
  event: { az: 'Sabah: {title}', en: 'Tomorrow: {title}', ru: 'Завтра: {title}' },
  homework: {
    az: '{name}: tapşırığın vaxtı sabah bitir',
    en: '{name}: homework is due tomorrow',
    ru: '{name}: завтра срок задания',
  },
  due: {
    az: '{name}: ödəniş vaxtı yaxınlaşır',
    en: '{name}: payment is due soon',
    ru: '{name}: скоро срок оплаты',
  },
  dueBody: {
    az: '{month} üçün qalıq: {amount}. Son tarix: {day}.',
    en: '{amount} is left to pay for {month}, by {day}.',
    ru: 'За {month} осталось внести {amount}. Последний день — {day}.',
  },
  late: {
    az: '{name}: ödəniş gecikir',
    en: '{name}: payment is overdue',
    ru: '{name}: оплата просрочена',
  },
  lateBody: {
    az: '{month} üçün qalıq: {amount}. Son tarix {day} idi.',
    en: '{amount} for {month} was due by {day}.',
    ru: 'За {month} осталось внести {amount}. Срок истёк {day}.',
  },
};

const say = (key: keyof typeof WORDS, values: (language: Language) => TemplateValues) =>
  inEveryLanguage((language) => fillTemplate(WORDS[key][language], values(language)));

async function remindOfEvents({ db, clock, notify }: Change) {
  const today = clock.today();
  const tomorrow = shiftDate(today, 1);
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('startsAt', '>=', clock.instantOf(tomorrow, '00:00'))
    .where('startsAt', '<', clock.instantOf(shiftDate(tomorrow, 1), '00:00'))
    .execute();
  for (const event of events) {
    const groups = await db
      .selectFrom('eventGroups')
      .select('groupId')
      .where('eventId', '=', event.id)
      .execute();
    const targetIds = event.wholeBranch ? [event.branchId] : groups.map(({ groupId }) => groupId);
    if (targetIds.length === 0) continue;
    const scope = event.wholeBranch ? 'branch' : 'group';
    const { time } = clock.local(event.startsAt);
    const alert = {
      kind: 'reminder',
      targetRef: `event:${event.id}`,
      // An event that is moved to another day is announced again.
      key: `event-tomorrow:${event.id}:${tomorrow}`,
      title: say('event', (language) => ({ title: pickText(event.title, language) })),
      body: inEveryLanguage((language) =>
        [formatDay(tomorrow, language), time, event.place].filter(Boolean).join(' · '),
      ),
    } as const;
    const recipients = await recipientsOf(db, { scope, targetIds }, today);
    await notify(
      recipients.map((recipient) => ({ ...alert, ...recipient })),
      'ignore',
    );
  }
}

async function remindOfPayments({ db, clock, notifyAll }: Change) {
  const today = clock.today();
  const month = monthOf(today);
  if (today < dayOfMonth(month, FIRST_REMINDER_DAY)) return;
  const unpaid = await db
    .selectFrom('charges')
    .innerJoin('children', 'children.id', 'charges.childId')
    .select(['childId', 'firstName', 'month', 'amount', 'paid'])
    .where('month', '=', month)
    .whereRef('paid', '<', 'amount')
    .execute();
  const alerts = unpaid.map((charge) => {
    const stage = isLate(charge, today) ? 'late' : 'due';
    return {
      kind: 'payment',
      childId: charge.childId,
      targetRef: 'payments',
      key: `payment-${stage}:${charge.childId}:${month}`,
      title: say(stage, () => ({ name: charge.firstName })),
      body: say(`${stage}Body`, (language) => ({
        month: formatMonth(month, language),
        amount: formatMoney(fromQepik(remainderOf(charge)), language),
        day: formatDay(payByDate(month), language),
      })),
    } as const;
  });
  await notifyAll('parent', alerts, 'ignore');
}

async function remindOfHomework({ db, clock, notifyAll }: Change) {
  const tomorrow = shiftDate(clock.today(), 1);
  const undone = await db
    .selectFrom('homeworkStatuses')
    .innerJoin('homework', 'homework.id', 'homeworkStatuses.homeworkId')
    .innerJoin('children', 'children.id', 'homeworkStatuses.childId')
    .select(['homeworkId', 'childId', 'firstName', 'title'])
    .where('state', '=', sql.lit('assigned'))
    .where('homeworkStatuses.dueDate', '=', tomorrow)
    .execute();
  const alerts = undone.map(
    ({ homeworkId, childId, firstName, title }) =>
      ({
        kind: 'reminder',
        childId,
        targetRef: `homework:${homeworkId}`,
        key: `homework-tomorrow:${homeworkId}:${childId}:${tomorrow}`,
        title: say('homework', () => ({ name: firstName })),
        body: inEveryLanguage(() => title),
      }) as const,
  );
  await notifyAll('parent', alerts, 'ignore');
}

/** Safe to run at any time and any number of times: the Inbox row's key says it was sent. */
async function sendReminders(context: Context) {
  const { time } = context.clock.local();
  if (time < DAYTIME.from || time >= DAYTIME.until) return;
  await transact(context, remindOfEvents);
  await transact(context, remindOfPayments);
  await transact(context, remindOfHomework);
}

export const remindersJob: Job = { name: 'reminders', pattern: '*/15 * * * *', run: sendReminders };
