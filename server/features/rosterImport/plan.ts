import type { RosterFinding, RosterPreview } from '@kp/contract/api/rosterImport';
import { problemText } from '@kp/contract/problems/index';
import type { Language } from '@kp/contract/rules/language';
import { fromQepik, toQepik } from '@kp/contract/rules/money';
import { fullName } from '@kp/contract/rules/names';
import { ROSTER_TITLES } from '@kp/contract/rules/rosterColumns';
import type { Actor } from '../../access/actor';
import type { Db } from '../../db/tables/index';
import { indexBy } from '../people/rows';
import type { Roster } from './entries';
import type { Finding } from './findings';
import { matchChildren, type PlannedChild } from './matchChildren';
import { matchParents } from './matchParents';
import { readRecords } from './records';

export type Plan = Awaited<ReturnType<typeof planImport>>;

/** What importing this roster would add now. The preview shows it and the import carries it out. */
export async function planImport(db: Db, actor: Actor, roster: Roster, defaultBranchId?: string) {
  const records = await readRecords(db, actor, roster.entries);
  const findings = { problems: [...roster.problems], warnings: [...roster.warnings] };
  const children = matchChildren(roster.entries, records, defaultBranchId, findings);
  const parents = matchParents(children, records, findings);
  const newChildren = children.filter(({ knownId }) => !knownId);
  const newParents = parents.filter(({ knownId }) => !knownId);
  const places = children.flatMap(({ enrolIn }) => enrolIn ?? []);
  const counts = {
    children: newChildren.length,
    known: children.length - newChildren.length,
    parents: newParents.length,
    links: parents.flatMap(({ links }) => links).filter(({ isNew }) => isNew).length,
    enrolments: places.length,
  };
  return {
    ...findings,
    children,
    parents,
    newParents,
    counts,
    newGroups: [...new Set(places)].filter(({ id }) => !id),
  };
}

export const feeOf = ({ monthlyFee, enrolIn }: PlannedChild) =>
  monthlyFee ? toQepik(monthlyFee) : (enrolIn?.monthlyPrice ?? 0);

const worded = (findings: Finding[], language: Language): RosterFinding[] =>
  findings
    .map(({ row, column, code, values }) => ({
      row,
      code,
      column:
        typeof column === 'string' ? ROSTER_TITLES[column][language] : (column?.title ?? null),
      message: problemText(code, language, values),
    }))
    .sort((a, b) => a.row - b.row);

export function previewOf(plan: Plan, language: Language): RosterPreview {
  const links = plan.parents.flatMap(({ displayName, login, links: own }) =>
    own.map((link) => ({ ...link, name: displayName, login })),
  );
  const parentsOf = indexBy(links, ({ child }) => String(child.row));
  return {
    counts: plan.counts,
    newGroups: plan.newGroups.map(({ name }) => name),
    problems: worded(plan.problems, language),
    warnings: worded(plan.warnings, language),
    children: plan.children.map((child) => ({
      ...child,
      name: fullName(child),
      known: Boolean(child.knownId),
      monthlyFee: child.enrolIn ? fromQepik(feeOf(child)) : null,
      parents: parentsOf(String(child.row)),
    })),
  };
}
