import { z } from 'zod';
import { HOMEWORK_BODY_LIMIT, HOMEWORK_STATES, HOMEWORK_TABS } from '../rules/homework';
import { fileParams, storedFile } from './files';
import { defineRoutes } from './route';
import {
  calendarDate,
  dateOut,
  doneOut,
  id,
  idParams,
  optionalText,
  pageOf,
  pageQuery,
  text,
} from './values';

export const homeworkFields = z.object({
  title: text(120),
  body: optionalText(HOMEWORK_BODY_LIMIT),
  dueDate: calendarDate,
});

const state = z.enum(HOMEWORK_STATES);
const task = z.object({ id: z.string(), title: z.string(), dueDate: dateOut });

const homeworkDetail = task.extend({
  groupId: z.string(),
  groupName: z.string(),
  body: z.string(),
  author: z.string(),
  edited: z.boolean(),
  attachments: z.array(storedFile),
  /** Only the children whom the caller may see. */
  statuses: z.array(
    z.object({
      childId: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      /** Only beside a namesake. */
      namesakeBirthDate: dateOut.optional(),
      state,
    }),
  ),
});
export type HomeworkDetail = z.infer<typeof homeworkDetail>;

export const homeworkRoutes = defineRoutes({
  'POST /homework': {
    summary: 'Give homework to the children now in a group',
    body: homeworkFields.extend({ clientId: id.optional(), groupId: id }),
    reply: homeworkDetail,
  },
  'GET /homework/:id': { summary: 'One task', params: idParams, reply: homeworkDetail },
  'PATCH /homework/:id': {
    summary: 'Change a task',
    params: idParams,
    body: homeworkFields.partial(),
    reply: homeworkDetail,
  },
  'DELETE /homework/:id': {
    summary: 'Remove a task that nobody has done',
    params: idParams,
    reply: doneOut,
  },
  'POST /homework/:id/files': {
    summary: 'Attach a picture or a PDF',
    params: idParams,
    form: z.object({ clientId: id.optional() }),
    reply: storedFile,
  },
  'DELETE /homework/:id/files/:publicId': {
    summary: 'Remove an attachment',
    params: fileParams.extend({ id }),
    reply: doneOut,
  },
  'GET /groups/:id/homework': {
    summary: 'A group’s tasks, the latest due first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(
      task.extend({ given: z.number(), doneAtHome: z.number(), confirmed: z.number() }),
    ),
  },
  'GET /children/:id/homework': {
    summary: 'A child’s tasks: open ones soonest first, the others latest first',
    params: idParams,
    query: pageQuery.extend({ tab: z.enum(HOMEWORK_TABS).optional() }),
    reply: pageOf(task.extend({ state })),
  },
  'PUT /children/:id/homework/:homeworkId': {
    summary: 'A parent marks work done at home, staff confirm it, and `assigned` takes either back',
    params: z.object({ id, homeworkId: id }),
    body: z.object({ state: state.exclude(['missed']) }),
    reply: z.object({ state }),
  },
});
