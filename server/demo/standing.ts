// The generated children whom nobody has since moved, or parted from their parent or teacher.
import { watchersOf } from '../access/audience';
import { enrolledOn } from '../access/visibility';
import type { World } from './world';

export async function stillEnrolled({ db, children, today }: World) {
  const rows = await db.selectFrom('enrolments').select('id').where(enrolledOn(today)).execute();
  const running = new Set(rows.map(({ id }) => id));
  return children.filter(({ enrolmentId }) => running.has(enrolmentId));
}

/** Both the generated parent and the group's first teacher may still see the child. */
export async function stillInTouch({ db, children, today }: World) {
  const ids = children.map(({ id }) => id);
  const watchers = await watchersOf(db, ids, today);
  const pairs = new Set(watchers.map(({ childId, userId }) => `${childId} ${userId}`));
  return children.filter(({ id, parentId, teacherIds }) =>
    [parentId, teacherIds[0]].every((userId) => pairs.has(`${id} ${userId}`)),
  );
}
