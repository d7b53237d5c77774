import { sql, type SqlBool } from 'kysely';
import type { Viewer } from './actor';
import { seesChild } from './visibility';

/** An item about a child leaves the Inbox when the child leaves the user's care. */
export const seesNotification = (viewer: Viewer) =>
  sql<SqlBool>`("notifications"."userId" = ${viewer.id} and
    ("notifications"."childId" is null or ${seesChild(viewer, 'notifications.childId')}))`;
