import { z } from 'zod';
import { defineRoutes } from './route';
import { doneOut, id, idParams, pageOf, pageQuery, translated, translatedOut } from './values';

export const ANNOUNCEMENT_LIMITS = { title: 120, body: 4000 };

const scope = z.enum(['institution', 'branch', 'group', 'child']);
export type AnnouncementScope = z.infer<typeof scope>;

export const announcementBody = z
  .object({
    clientId: id.optional(),
    scope,
    targetId: id.nullish(),
    title: translated(ANNOUNCEMENT_LIMITS.title),
    body: translated(ANNOUNCEMENT_LIMITS.body),
  })
  .refine((given) => given.scope === 'institution' || given.targetId, {
    path: ['targetId'],
    error: 'audience_required',
  });

const announcement = z.object({
  id: z.string(),
  scope,
  targetId: z.string().nullable(),
  targetName: translatedOut,
  title: translatedOut,
  body: translatedOut,
  createdAt: z.string(),
  createdBy: z.string(),
  authorName: z.string(),
  /** Only for staff who may withdraw it. */
  reach: z.object({ sent: z.number(), read: z.number() }).nullable(),
});
export type Announcement = z.infer<typeof announcement>;

export const announcementsRoutes = defineRoutes({
  'GET /announcements': {
    summary: 'Announcements that the caller received or looks after, newest first',
    query: pageQuery,
    reply: pageOf(announcement),
  },
  'GET /announcements/:id': { summary: 'One announcement', params: idParams, reply: announcement },
  'POST /announcements': {
    summary: 'Post to the institution, a branch, a group or one child’s parents',
    body: announcementBody,
    reply: announcement,
  },
  'DELETE /announcements/:id': {
    summary: 'Withdraw an announcement from every Inbox',
    params: idParams,
    reply: doneOut,
  },
});
