import { toQepik } from '@kp/contract/rules/money';
import { nameKey } from '@kp/contract/rules/nameKey';
import { fullName } from '@kp/contract/rules/names';
import { foldForSearch } from '@kp/contract/rules/search';
import { indexBy } from '../people/rows';
import type { Entry } from './entries';
import type { Finding, Findings } from './findings';
import type { Records } from './records';

export type PlannedChild = Entry & {
  branchId: string;
  /** Set when the child is there already. */
  knownId?: string;
  /** Set when the import enrols the child. Children of one new group share the object. */
  enrolIn?: PlannedGroup;
};
export type PlannedGroup = {
  id?: string;
  branchId: string;
  name: string;
  monthlyPrice: number | null;
};

type Identity = Pick<Entry, 'firstName' | 'lastName' | 'birthDate'>;
const identityOf = (child: Identity) => `${child.birthDate} ${nameKey(fullName(child))}`;
const likenessOf = (child: Identity) =>
  `${child.birthDate} ${foldForSearch(fullName(child)).split(' ').sort()}`;

/** By its whole name in any language, or else by the one name that holds the text. */
function branchNamed(text: string, branches: Records['branches']) {
  const wanted = foldForSearch(text);
  const named = (test: (name: string) => boolean) =>
    branches.filter(({ name }) => Object.values(name).some((one) => test(foldForSearch(one))));
  const exact = named((name) => name === wanted);
  const matches = exact.length > 0 ? exact : named((name) => ` ${name} `.includes(` ${wanted} `));
  return wanted && matches.length === 1 ? matches[0]?.id : undefined;
}

/** A child may have a row for each parent. Its rows are joined, as long as they agree. */
function joinRows(entries: Entry[], { problems }: Findings) {
  const byIdentity = new Map<string, Entry>();
  for (const entry of entries) {
    const first = byIdentity.get(identityOf(entry));
    if (!first) {
      byIdentity.set(identityOf(entry), { ...entry, parents: [...entry.parents] });
      continue;
    }
    first.parents.push(...entry.parents);
    for (const column of ['branch', 'group', 'startDate', 'monthlyFee', 'allergies'] as const) {
      const [kept, other] = [first[column], entry[column]];
      if (!kept) Object.assign(first, { [column]: other });
      else if (other && nameKey(kept) !== nameKey(other)) {
        problems.push({
          row: entry.row,
          column,
          code: 'roster_child_twice',
          values: { other: first.row },
        });
      }
    }
  }
  return [...byIdentity.values()];
}

export function matchChildren(
  entries: Entry[],
  records: Records,
  defaultBranchId: string | undefined,
  findings: Findings,
): PlannedChild[] {
  const joined = joinRows(entries, findings);
  const storedAs = indexBy(records.children, identityOf);
  const lookalikes = indexBy<Identity>([...records.children, ...joined], likenessOf);
  const enrolmentsOf = indexBy(records.enrolments, ({ childId }) => childId);
  const branchIds = new Map(
    [...new Set(joined.map(({ branch }) => branch))].map((text) => [
      text,
      branchNamed(text, records.branches),
    ]),
  );
  const fallback =
    defaultBranchId ?? (records.branches.length === 1 ? records.branches[0]?.id : undefined);
  const groups = new Map<string, PlannedGroup>(
    records.groups.map((group) => [group.branchId + nameKey(group.name), group]),
  );

  function groupNamed(name: string, branchId: string) {
    const group = groups.get(branchId + nameKey(name)) ?? { branchId, name, monthlyPrice: null };
    groups.set(branchId + nameKey(name), group);
    return group;
  }

  return joined.flatMap((entry): PlannedChild[] => {
    const { row, branch, monthlyFee } = entry;
    const branchId = branch ? branchIds.get(branch) : fallback;
    if (!branchId) {
      findings.problems.push({
        row,
        column: 'branch',
        code: branch ? 'roster_branch_unknown' : 'roster_branch_missing',
        values: { value: branch },
      });
      return [];
    }
    const warn = (column: Finding['column'], code: Finding['code'], values?: Finding['values']) =>
      findings.warnings.push({ row, column, code, values });
    const group = entry.group ? groupNamed(entry.group, branchId) : undefined;
    const namesakes = storedAs(identityOf(entry));
    const known = namesakes.find((child) => child.branchId === branchId) ?? namesakes[0];
    const enrolments = known ? enrolmentsOf(known.id) : [];
    const enrols = enrolments.length === 0;

    if (known) {
      const inGroup = enrolments.filter(({ groupId }) => groupId === group?.id);
      // It may be a namesake, whose record must not be opened to this row's parents.
      if (
        !known.active ||
        known.branchId !== branchId ||
        (group && !enrols && inGroup.length === 0)
      ) {
        warn(null, 'roster_child_elsewhere');
        return [{ ...entry, branchId, knownId: known.id, parents: [] }];
      }
      if (
        monthlyFee &&
        inGroup.length > 0 &&
        inGroup.every((one) => one.monthlyFee !== toQepik(monthlyFee))
      )
        warn('monthlyFee', 'roster_child_differs');
      if (entry.allergies && nameKey(entry.allergies) !== nameKey(known.allergies))
        warn('allergies', 'roster_child_differs');
    } else {
      const similar = lookalikes(likenessOf(entry)).find((other) => other !== entry);
      if (similar) warn('firstName', 'roster_child_similar', { name: fullName(similar) });
    }
    if (enrols && !group) warn('group', 'roster_no_group');
    if (enrols && group && !monthlyFee && group.monthlyPrice === null)
      warn('monthlyFee', 'roster_no_fee');
    return [{ ...entry, branchId, knownId: known?.id, enrolIn: enrols ? group : undefined }];
  });
}
