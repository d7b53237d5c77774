import { z } from 'zod';
import { LANGUAGES, pickText } from '../rules/language';
import { readTypedMoney } from '../rules/money';
import { readTypedDate, readTypedTime, type CalendarDate } from '../rules/time';

// Requests use the forgiving schemas; replies use the `…Out` ones, which only shape the value.

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const language = z.enum(LANGUAGES);
export const role = z.enum(['parent', 'teacher', 'admin']);
export type Role = z.infer<typeof role>;

/** Trimmed text that may be empty. PostgreSQL stores neither NUL nor half a surrogate pair. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'text_unreadable');

export const text = (max: number) => optionalText(max).min(1);

export const optionalTranslated = (max: number) => {
  const one = optionalText(max).optional();
  return z.object({ az: one, en: one, ru: one });
};

export const translated = (max: number) =>
  optionalTranslated(max).refine((value) => pickText(value, 'az') !== '', 'translation_required');

/** Text as people type it, read into its one stored spelling. */
export const typed = <Value>(read: (typed: string) => Value | null, problem: string) =>
  z
    .string()
    .max(40)
    .transform((value, context) => {
      const result = read(value);
      if (result !== null) return result;
      context.addIssue({ code: 'custom', message: value.trim() ? problem : 'required' });
      return z.NEVER;
    });

export const calendarDate = typed(readTypedDate, 'date_invalid');
export const dateOrToday = typed(
  (value) => (value === 'today' ? value : readTypedDate(value)),
  'date_invalid',
);
export const clockTime = typed(readTypedTime, 'time_invalid');
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'month_invalid');

/** Any ISO 8601 instant, brought to UTC with milliseconds so that text order is time order. */
export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
  .refine((value) => /^20\d\d-/.test(value) && !Number.isNaN(Date.parse(value)), 'date_invalid')
  .transform((value) => new Date(value).toISOString());

export const money = z
  .string()
  .max(40)
  .transform((value, context) => {
    const result = readTypedMoney(value);
    if ('money' in result) return result.money;
    context.addIssue({ code: 'custom', message: value.trim() ? result.problem : 'required' });
    return z.NEVER;
  });

export const dateOut = z.string() as unknown as z.ZodType<CalendarDate, CalendarDate>;
export const translatedOut = z.object({
  az: z.string().optional(),
  en: z.string().optional(),
  ru: z.string().optional(),
});
export const doneOut = z.object({});

export const pageQuery = z.object({ cursor: optionalText(1000).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorOut = z.object({
  code: z.string(),
  message: z.string(),
  /** A translated message per dotted field path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** What the caller needs to settle a conflict. */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorReply = z.infer<typeof errorOut>;
