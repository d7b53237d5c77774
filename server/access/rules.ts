import type { Role } from '@kp/contract/api/values';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Expression, SqlBool } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables/index';
import { Problem } from '../platform/errors';
import { ADMINS, EVERYONE, type Actor, type Viewer } from './actor';
import { seesBranch, seesChild, seesGroup } from './visibility';

/** Another role gets 403 before the body is read. When `allows` says no, the reply is 404. */
export type AccessRule<Input> = {
  roles: readonly Role[];
  allows?: (db: Db, actor: Actor, input: Input) => Promise<boolean>;
  beforePasswordChange?: true;
};

/** For routes that name no record. Their queries filter in SQL. */
export const anyOf = (roles: readonly Role[]): AccessRule<unknown> => ({ roles });

/** For a user's own account, which opens even while the issued password is unchanged. */
export const ownAccount: AccessRule<unknown> = { roles: EVERYONE, beforePasswordChange: true };

/** For what belongs to the whole institution. */
export const institutionAdmin: AccessRule<unknown> = {
  roles: ADMINS,
  async allows(_db, actor) {
    if (!actor.allBranches) throw new Problem('forbidden');
    return true;
  },
};

type TableWithId = {
  [Table in keyof Tables]: Tables[Table] extends { id: unknown } ? Table : never;
}[keyof Tables];
type Ids = string | readonly string[];

/** Makes the check "every one of these rows exists and `sees` holds for it". */
export function visibleRows(table: TableWithId, sees: (viewer: Viewer) => Expression<SqlBool>) {
  // Any table with an id will do for the types.
  const rows = (db: Db, viewer: Viewer) =>
    db
      .selectFrom(table as 'children')
      .select('id')
      .where(sees(viewer));
  const oneFor = (role: Role) =>
    prepared((db, args: { id: string; today: CalendarDate; rowId: string }) =>
      rows(db, { id: args.id, role, today: args.today }).where('id', '=', args.rowId),
    );
  const one = { parent: oneFor('parent'), teacher: oneFor('teacher'), admin: oneFor('admin') };

  return async (db: Db, viewer: Viewer, ids: Ids) => {
    if (typeof ids === 'string') {
      const { id, role, today } = viewer;
      return (await one[role](db, { id, today, rowId: ids })).length === 1;
    }
    if (ids.length === 0) return true;
    return (await rows(db, viewer).where('id', 'in', ids).execute()).length === new Set(ids).size;
  };
}

/** Turns a check into a rule maker: `onChild(STAFF, ({ params }) => params.id)`. */
export const ruleOn =
  (check: ReturnType<typeof visibleRows>) =>
  <Input>(roles: readonly Role[], pick: (input: Input) => Ids): AccessRule<Input> => ({
    roles,
    allows: (db, actor, input) => check(db, actor, pick(input)),
  });

export const canSeeChild = visibleRows('children', (viewer) => seesChild(viewer, 'children.id'));
export const canSeeGroup = visibleRows('groups', (viewer) => seesGroup(viewer, 'groups.id'));
export const canSeeBranch = visibleRows('branches', (viewer) => seesBranch(viewer, 'branches.id'));

export const onChild = ruleOn(canSeeChild);
export const onGroup = ruleOn(canSeeGroup);
export const onBranch = ruleOn(canSeeBranch);

/** The first rule's roles, and every rule's check. */
export const allOf = <Input>(
  first: AccessRule<Input>,
  ...others: AccessRule<Input>[]
): AccessRule<Input> => ({
  roles: first.roles,
  async allows(db, actor, input) {
    for (const { allows } of [first, ...others]) {
      if (allows && !(await allows(db, actor, input))) return false;
    }
    return true;
  },
});
