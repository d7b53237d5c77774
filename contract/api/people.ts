import { z } from 'zod';
import { readLogin } from '../rules/accounts';
import { LIMITS } from '../rules/peopleLimits';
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
  role,
  text,
  translatedOut,
} from './values';

const listQuery = pageQuery.extend({
  search: optionalText(100).optional(),
  branchId: id.optional(),
});
const named = z.object({ id: z.string(), name: z.string() });
const ids = z
  .array(id)
  .max(100)
  .transform((all) => [...new Set(all)]);

const login = text(100).transform((typed, context) => {
  const result = readLogin(typed);
  if ('login' in result) return result.login;
  context.addIssue({ code: 'custom', message: result.problem });
  return z.NEVER;
});
const accountStatus = z.enum(['active', 'disabled']);

export const linkBody = z.object({ relation: text(LIMITS.relation) });

export const accountBody = z.object({
  role,
  login,
  displayName: text(LIMITS.displayName),
  branchIds: ids,
  allBranches: z.boolean().optional(),
  language: language.optional(),
});

const account = z.object({
  id: z.string(),
  role,
  login: z.string(),
  displayName: z.string(),
  language,
  status: accountStatus,
  mustChangePassword: z.boolean(),
  allBranches: z.boolean(),
  branchIds: z.array(z.string()),
  /** False when the account also reaches branches that the caller does not run. */
  manageable: z.boolean(),
  children: z.array(named),
  groups: z.array(named),
});
export type AccountRecord = z.infer<typeof account>;
const issued = account.extend({ temporaryPassword: z.string() });

export const childBody = z.object({
  firstName: text(LIMITS.name),
  lastName: text(LIMITS.name),
  birthDate: calendarDate,
  branchId: id,
  allergies: optionalText(LIMITS.allergies).optional(),
});

const child = z.object({
  id: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: dateOut,
  branchId: z.string(),
  photoId: z.string().nullable(),
  allergies: z.string(),
  active: z.boolean(),
  /** The groups of its present and coming enrolments. */
  groups: z.array(named),
  parents: z.array(
    z.object({ id: z.string(), displayName: z.string(), login: z.string(), relation: z.string() }),
  ),
});
export type ChildRecord = z.infer<typeof child>;

const linkParams = z.object({ id, userId: id });

export const groupBody = z.object({
  branchId: id,
  name: text(LIMITS.name),
  programmeId: id.nullable().optional(),
  teacherIds: ids.optional(),
  active: z.boolean().optional(),
});

const group = named.extend({
  branchId: z.string(),
  programmeId: z.string().nullable(),
  active: z.boolean(),
  teachers: z.array(named),
  childCount: z.number(),
});
export type GroupRecord = z.infer<typeof group>;

const enrolmentStatus = z.enum(['active', 'paused', 'ended']);

export const enrolmentTerms = z.object({
  startDate: calendarDate,
  monthlyFee: money.optional(),
  billingFrom: month.optional(),
});

export const enrolmentChange = z.object({
  status: enrolmentStatus.optional(),
  startDate: calendarDate.optional(),
  /** The last day. */
  endDate: calendarDate.nullable().optional(),
  monthlyFee: money.optional(),
  billingFrom: month.optional(),
});

export const moveBody = z.object({
  groupId: id,
  /** The first day in the new group. */
  startDate: calendarDate,
  monthlyFee: money.optional(),
});

const enrolment = z.object({
  id: z.string(),
  childId: z.string(),
  groupId: z.string().nullable(),
  courseId: z.string().nullable(),
  /** The group's name or the course's title. */
  title: translatedOut,
  branchName: translatedOut,
  teachers: z.array(z.string()),
  startDate: dateOut,
  endDate: dateOut.nullable(),
  status: enrolmentStatus,
  monthlyFee: z.string(),
  billingFrom: z.string(),
});
export type EnrolmentRecord = z.infer<typeof enrolment>;

const offer = { id: z.string(), branchId: z.string(), monthlyFee: z.string().nullable() };
const choices = z.object({
  branches: z.array(z.object({ id: z.string(), name: translatedOut, active: z.boolean() })),
  teachers: z.array(named.extend({ branchIds: z.array(z.string()) })),
  groups: z.array(z.object({ ...offer, name: z.string() })),
  courses: z.array(
    z.object({ ...offer, title: translatedOut, kind: z.enum(['programme', 'course']) }),
  ),
});
export type Choices = z.infer<typeof choices>;

const headcount = z.object({
  enrolled: z.number(),
  here: z.number(),
  left: z.number(),
  away: z.number(),
  unrecorded: z.number(),
});
export type Headcount = z.infer<typeof headcount>;

export const peopleRoutes = defineRoutes({
  'GET /console/choices': {
    summary: 'The branches, teachers, groups and courses that an administrator chooses from',
    reply: choices,
  },
  'GET /console/overview': {
    summary: 'Today’s attendance and how far the set-up has come',
    query: z.object({ branchId: id.optional() }),
    reply: z.object({
      date: dateOut,
      attendance: headcount,
      groups: z.array(named.extend({ branchId: z.string(), attendance: headcount })),
      hasChildren: z.boolean(),
      hasTeachers: z.boolean(),
      hasTaughtGroups: z.boolean(),
    }),
  },

  'GET /users': {
    summary: 'Accounts by name',
    query: listQuery.extend({ role: role.optional(), status: accountStatus.optional() }),
    reply: pageOf(account),
  },
  'GET /users/:id': { summary: 'One account', params: idParams, reply: account },
  'POST /users': {
    summary: 'Create an account. Its password is shown this once',
    body: accountBody.extend({ link: linkBody.extend({ childId: id }).optional() }),
    reply: issued,
  },
  'PATCH /users/:id': {
    summary: 'Edit, disable or enable an account',
    params: idParams,
    body: accountBody.omit({ role: true }).extend({ status: accountStatus }).partial(),
    reply: account,
  },
  'POST /users/:id/password': {
    summary: 'Issue a new password and end the account’s sign-ins',
    params: idParams,
    reply: issued,
  },

  'GET /children': {
    summary: 'Children by name',
    query: listQuery.extend({
      groupId: id.optional(),
      status: z.enum(['active', 'archived']).optional(),
    }),
    reply: pageOf(child),
  },
  'GET /children/:id': { summary: 'One child’s record', params: idParams, reply: child },
  'POST /children': {
    summary: 'Add a child',
    body: childBody.extend({ clientId: id.optional() }),
    reply: child,
  },
  'PATCH /children/:id': {
    summary: 'Edit a child. Archiving it or changing its branch ends its enrolments',
    params: idParams,
    body: childBody.extend({ active: z.boolean() }).partial(),
    reply: child,
  },
  'PUT /children/:id/photo': {
    summary: 'Set a child’s photo',
    params: idParams,
    form: z.object({}),
    reply: child,
  },
  'DELETE /children/:id/photo': {
    summary: 'Remove a child’s photo',
    params: idParams,
    reply: child,
  },
  'PUT /children/:id/parents/:userId': {
    summary: 'Link a parent, or change the relation',
    params: linkParams,
    body: linkBody,
    reply: doneOut,
  },
  'DELETE /children/:id/parents/:userId': {
    summary: 'Unlink a parent',
    params: linkParams,
    reply: doneOut,
  },

  'GET /groups': { summary: 'Groups by name', query: listQuery, reply: pageOf(group) },
  'POST /groups': { summary: 'Create a group', body: groupBody, reply: group },
  'PATCH /groups/:id': {
    summary: 'Edit a group and its teachers',
    params: idParams,
    body: groupBody.omit({ branchId: true }).partial(),
    reply: group,
  },

  'GET /children/:id/enrolments': {
    summary: 'A child’s groups and courses, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(enrolment),
  },
  'POST /enrolments': {
    summary: 'Enrol a child in a group or a course',
    body: enrolmentTerms
      .extend({ childId: id, groupId: id.nullish(), courseId: id.nullish() })
      .refine((body) => !body.groupId !== !body.courseId, {
        path: ['groupId'],
        message: 'group_or_course',
      }),
    reply: enrolment,
  },
  'PATCH /enrolments/:id': {
    summary: 'Pause, resume, end or correct an enrolment',
    params: idParams,
    body: enrolmentChange,
    reply: enrolment,
  },
  'POST /enrolments/:id/move': {
    summary: 'Move a child to another group',
    params: idParams,
    body: moveBody,
    reply: enrolment,
  },
});
