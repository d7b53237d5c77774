import type { Db } from '../db/tables/index';
import { Problem } from '../platform/errors';
import type { Actor } from './actor';
import type { AccessRule } from './rules';

export function requireRole(rule: AccessRule<never>, actor: Actor) {
  if (actor.mustChangePassword && !rule.beforePasswordChange) {
    throw new Problem('password_change_required');
  }
  if (!rule.roles.includes(actor.role)) throw new Problem('forbidden');
}

export async function requireRecord<Input>(
  rule: AccessRule<Input>,
  db: Db,
  actor: Actor,
  input: Input,
) {
  if (rule.allows && !(await rule.allows(db, actor, input))) throw new Problem('not_found');
}
