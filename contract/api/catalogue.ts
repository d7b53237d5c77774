import { z } from 'zod';
import { CATALOGUE_LIMITS } from '../rules/catalogue';
import { PICTURE_SIZES } from '../rules/media';
import {
  branchBody,
  branchOut,
  catalogueOut,
  closedDaysBody,
  courseBody,
  courseFields,
  courseOut,
  institutionBody,
  institutionOut,
  photoOut,
  serviceBody,
  serviceOut,
} from './catalogueRecords';
import { defineRoutes } from './route';
import { calendarDate, doneOut, id, idParams, pageOf } from './values';

export type Catalogue = z.infer<typeof catalogueOut>;
export type Institution = z.infer<typeof institutionOut>;
export type Branch = z.infer<typeof branchOut>;
export type Course = z.infer<typeof courseOut>;
export type Service = z.infer<typeof serviceOut>;
export type BranchPhoto = z.infer<typeof photoOut>;
export type ContactLink = Branch['links'][number];

export const catalogueRoutes = defineRoutes({
  'GET /catalogue': {
    summary: 'The institution and its active branches, courses and services, with an ETag',
    reply: catalogueOut,
  },
  'GET /catalogue/photos/:id/:size': {
    summary: 'A picture of an active branch',
    params: z.object({ id, size: z.enum(PICTURE_SIZES) }),
    reply: 'bytes',
  },
  'PUT /institution': {
    summary: 'Set the institution’s name and contacts',
    body: institutionBody,
    reply: institutionOut,
  },
  'GET /branches': {
    summary: 'The caller’s branches, inactive ones too, without their courses and services',
    reply: pageOf(branchOut.omit({ courses: true, services: true })),
  },
  'GET /branches/:id': {
    summary: 'A branch with all its courses and services, inactive ones too',
    params: idParams,
    reply: branchOut,
  },
  'POST /branches': { summary: 'Create a branch', body: branchBody, reply: branchOut },
  'PATCH /branches/:id': {
    summary: 'Edit a branch. An inactive one hides its courses, services and photos',
    params: idParams,
    body: branchBody.omit({ clientId: true }).partial(),
    reply: branchOut,
  },
  'POST /branches/:id/closed-days': {
    summary: 'Close a branch for a day or a run of days',
    params: idParams,
    body: closedDaysBody,
    reply: doneOut,
  },
  'DELETE /branches/:id/closed-days/:date': {
    summary: 'Open a branch again on a day, or on every day from it until `to`',
    params: z.object({ id, date: calendarDate }),
    query: z.object({ to: calendarDate.optional() }),
    reply: doneOut,
  },
  'POST /branches/:id/photos': {
    summary: 'Add a photo after the branch’s others',
    params: idParams,
    form: z.object({}),
    reply: photoOut,
  },
  'PUT /branches/:id/photos': {
    summary: 'Put a branch’s photos in order. The first is its cover',
    params: idParams,
    body: z.object({ ids: z.array(id).max(CATALOGUE_LIMITS.photos) }),
    reply: doneOut,
  },
  'DELETE /branches/:id/photos/:photoId': {
    summary: 'Remove a photo',
    params: z.object({ id, photoId: id }),
    reply: doneOut,
  },
  'POST /courses': {
    summary: 'Create a course or a programme. Ages are in months',
    body: courseBody,
    reply: courseOut,
  },
  'PATCH /courses/:id': {
    summary: 'Edit, withdraw or restore a course or a programme',
    params: idParams,
    body: courseFields.partial(),
    reply: courseOut,
  },
  'POST /services': { summary: 'Create a service', body: serviceBody, reply: serviceOut },
  'PATCH /services/:id': {
    summary: 'Edit, withdraw or restore a service',
    params: idParams,
    body: serviceBody.omit({ clientId: true, branchId: true }).partial(),
    reply: serviceOut,
  },
});
