import { z } from 'zod';
import {
  CATALOGUE_LIMITS as LIMITS,
  COURSE_KINDS,
  COURSE_TOPICS,
  DAY_LENGTHS,
  LINK_KINDS,
  PLACES,
  PRICE_UNITS,
  SERVICE_TOPICS,
  TEACHING_LANGUAGES,
} from '../rules/catalogue';
import { daysBetween } from '../rules/time';
import { readPublicPhone, readTypedLink } from '../rules/typedContacts';
import {
  calendarDate,
  clockTime,
  dateOut,
  id,
  money,
  optionalText,
  optionalTranslated,
  text,
  translated,
  translatedOut,
  typed,
} from './values';

const phone = typed(readPublicPhone, 'phone_invalid');

/** A blank link is dropped, so that a form may send one of every kind. */
const links = z
  .array(
    z
      .object({ kind: z.enum(LINK_KINDS), url: optionalText(LIMITS.line) })
      .transform((link, context) => {
        const url = link.url && readTypedLink(link.kind, link.url);
        if (url === null)
          context.addIssue({
            code: 'custom',
            path: ['url'],
            message: `${link.kind === 'whatsapp' ? 'phone' : 'link'}_invalid`,
          });
        return { kind: link.kind, url: url ?? '' };
      }),
  )
  .max(2 * LINK_KINDS.length)
  .transform((all) => all.filter((link) => link.url));

const openingHours = z
  .object({ opens: clockTime, closes: clockTime })
  .refine((day) => day.closes > day.opens, { path: ['closes'], error: 'closes_before_opening' });

export const institutionBody = z.object({
  name: translated(LIMITS.name),
  about: optionalTranslated(LIMITS.description).optional(),
  phone: phone.nullish(),
  links: links.optional(),
});

export const branchBody = z.object({
  clientId: id.optional(),
  name: translated(LIMITS.name),
  district: optionalTranslated(LIMITS.name).optional(),
  description: optionalTranslated(LIMITS.description).optional(),
  address: text(LIMITS.address),
  phone,
  /** Monday first; null is closed. */
  hours: z.array(openingHours.nullable()).length(7).optional(),
  links: links.optional(),
  active: z.boolean().optional(),
});

export const closedDaysBody = z
  .object({
    from: calendarDate,
    to: calendarDate.nullish(),
    reason: optionalTranslated(LIMITS.name).optional(),
    /** Closes every branch that the caller runs. */
    everyBranch: z.boolean().optional(),
  })
  .refine(({ from, to }) => !to || to >= from, { path: ['to'], error: 'closed_days_reversed' })
  .refine(({ from, to }) => !to || !(daysBetween(from, to) >= LIMITS.closedSpanDays), {
    path: ['to'],
    error: 'closed_days_too_long',
  });

const ageInMonths = z.int().min(0).max(LIMITS.age).multipleOf(6, 'age_not_in_halves');

export const courseFields = z.object({
  title: translated(LIMITS.name),
  content: optionalTranslated(LIMITS.description).optional(),
  ageMin: ageInMonths,
  ageMax: ageInMonths,
  scheduleText: optionalTranslated(LIMITS.line).optional(),
  monthlyPrice: money.nullish(),
  topic: z.enum(COURSE_TOPICS).optional(),
  languages: z.array(z.enum(TEACHING_LANGUAGES)).max(TEACHING_LANGUAGES.length).optional(),
  dayLength: z.enum(DAY_LENGTHS).nullish(),
  included: optionalTranslated(LIMITS.line).optional(),
  places: z.enum(PLACES).optional(),
  active: z.boolean().optional(),
});

export const courseBody = courseFields
  .extend({ clientId: id.optional(), branchId: id, kind: z.enum(COURSE_KINDS).optional() })
  .refine((course) => course.ageMax >= course.ageMin, { path: ['ageMax'], error: 'ages_reversed' });

export const serviceBody = z.object({
  clientId: id.optional(),
  branchId: id,
  title: translated(LIMITS.name),
  description: optionalTranslated(LIMITS.description).optional(),
  price: money.nullish(),
  unit: z.enum(PRICE_UNITS).optional(),
  topic: z.enum(SERVICE_TOPICS).optional(),
  active: z.boolean().optional(),
});

const contactsOut = {
  /** Whether the phone takes text messages. */
  mobile: z.boolean(),
  links: z.array(z.object({ kind: z.enum(LINK_KINDS), url: z.string() })),
};

export const institutionOut = z.object({
  name: translatedOut,
  about: translatedOut,
  phone: z.string().nullable(),
  ...contactsOut,
});

export const courseOut = z.object({
  id: z.string(),
  branchId: z.string(),
  kind: z.enum(COURSE_KINDS),
  title: translatedOut,
  content: translatedOut,
  /** In months. */
  ageMin: z.number(),
  ageMax: z.number(),
  scheduleText: translatedOut,
  monthlyPrice: z.string().nullable(),
  topic: z.enum(COURSE_TOPICS),
  languages: z.array(z.enum(TEACHING_LANGUAGES)),
  dayLength: z.enum(DAY_LENGTHS).nullable(),
  included: translatedOut,
  places: z.enum(PLACES),
  active: z.boolean(),
});

export const serviceOut = z.object({
  id: z.string(),
  branchId: z.string(),
  title: translatedOut,
  description: translatedOut,
  price: z.string().nullable(),
  currency: z.literal('AZN'),
  unit: z.enum(PRICE_UNITS),
  topic: z.enum(SERVICE_TOPICS),
  active: z.boolean(),
});

export const photoOut = z.object({
  /** Also the `publicId` of its file. */
  id: z.string(),
  width: z.number(),
  height: z.number(),
  thumbhash: z.string().nullable(),
});

export const branchOut = z.object({
  id: z.string(),
  name: translatedOut,
  district: translatedOut,
  description: translatedOut,
  address: z.string(),
  phone: z.string(),
  ...contactsOut,
  hours: z.array(z.object({ opens: z.string(), closes: z.string() }).nullable()),
  /** From today on. */
  closedDays: z.array(z.object({ date: dateOut, reason: translatedOut })),
  photos: z.array(photoOut),
  courses: z.array(courseOut),
  services: z.array(serviceOut),
  active: z.boolean(),
});

export const catalogueOut = z.object({ institution: institutionOut, branches: z.array(branchOut) });
