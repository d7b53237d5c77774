import { z } from 'zod';
import { defineRoutes } from './route';
import { doneOut, id, language, role, text, translatedOut } from './values';

const password = z.string().min(1).max(200);
export const newPassword = z.string().min(8).max(200);

export const me = z.object({
  id: z.string(),
  role,
  login: z.string(),
  displayName: z.string(),
  language,
  mustChangePassword: z.boolean(),
  allBranches: z.boolean(),
  branchIds: z.array(z.string()),
  /** A parent's linked children, in the order they were linked. */
  children: z.array(
    z.object({
      id: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      branchId: z.string(),
      /** The `publicId` of the portrait. */
      photoId: z.string().nullable(),
    }),
  ),
  /** The groups that a teacher teaches or an administrator oversees. */
  groups: z.array(
    z.object({ id: z.string(), branchId: z.string(), name: z.string(), branchName: translatedOut }),
  ),
});
export type Me = z.infer<typeof me>;

/** With `useCookie` the refresh token travels in an HttpOnly cookie and never in a body. */
const useCookie = z.boolean().optional();

const signedIn = me.extend({ accessToken: z.string(), refreshToken: z.string().optional() });
export type SignedIn = z.infer<typeof signedIn>;

/** A browser names whose cookie it means, so that two people can be signed in side by side. */
const refreshProof = z.object({
  refreshToken: z.string().max(200).optional(),
  userId: id.optional(),
});

export const authRoutes = defineRoutes({
  'POST /auth/login': {
    summary: 'Sign in with a phone or username',
    body: z.object({ login: text(100), password, language: language.optional(), useCookie }),
    reply: signedIn,
  },
  'POST /auth/refresh': {
    summary: 'Exchange a refresh token for new tokens',
    body: refreshProof,
    reply: signedIn,
  },
  'POST /auth/change-password': {
    summary: 'Set a new password and end all other sign-ins',
    body: z.object({ currentPassword: password, newPassword, useCookie }),
    reply: signedIn,
  },
  'POST /auth/logout': { summary: 'End one sign-in', body: refreshProof, reply: doneOut },
  'GET /me': { summary: 'The signed-in user', reply: me },
  'PATCH /me': { summary: 'Save the chosen language', body: z.object({ language }), reply: me },
});
