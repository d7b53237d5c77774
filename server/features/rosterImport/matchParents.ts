import { formatLogin } from '@kp/contract/rules/accounts';
import { foldForSearch } from '@kp/contract/rules/search';
import { indexBy } from '../people/rows';
import type { Finding, Findings } from './findings';
import type { PlannedChild } from './matchChildren';
import type { Records } from './records';

export type PlannedParent = {
  /** Set when the account is there already. */
  knownId?: string;
  login: string;
  displayName: string;
  links: { child: PlannedChild; relation: string; isNew: boolean }[];
};

const NAMES_QUOTED = 3;

/** `Əliyeva Leyla` and `Leyla Aliyeva` are one person. */
const personOf = (name: string) => foldForSearch(name).split(' ').sort().join(' ') || name;

/** One parent per phone. A doubtful phone is linked to no one: a wrong link shows a stranger a child. */
export function matchParents(
  children: PlannedChild[],
  records: Records,
  { warnings }: Findings,
): PlannedParent[] {
  const mentions = children.flatMap((child) =>
    child.parents.map((parent) => ({ ...parent, child })),
  );
  const mentionsOf = indexBy(mentions, ({ login }) => login);
  const accountsOf = indexBy(records.accounts, ({ login }) => login);
  const pairsOf = (links: Records['links']) =>
    new Set(links.map(({ childId, parentId }) => `${childId} ${parentId}`));
  const [linked, removed] = [pairsOf(records.links), pairsOf(records.removedLinks)];

  return [...new Set(mentions.map(({ login }) => login))].flatMap((login): PlannedParent[] => {
    const own = mentionsOf(login);
    const [account] = accountsOf(login);
    const spellings = [...(account ? [account.displayName] : []), ...own.map(({ name }) => name)];
    const people = new Map(spellings.map((name) => [personOf(name), name]));
    const leaveOut = (code: Finding['code'], values?: Finding['values']) => {
      for (const { row, column } of own)
        warnings.push({ row, column, code, values: { ...values, phone: formatLogin(login) } });
      return [];
    };
    if (account && !(account.seen && account.role === 'parent' && account.status === 'active'))
      return leaveOut('roster_phone_taken');
    if (people.size > 1)
      return leaveOut('roster_phone_two_names', {
        names: [...people.values()].slice(0, NAMES_QUOTED).join(', '),
      });

    const perChild = new Map(own.map((mention) => [mention.child, mention]));
    const links = [...perChild.values()].flatMap(({ child, relation, row, column }) => {
      const pair = `${child.knownId} ${account?.id}`;
      if (linked.has(pair) || !removed.has(pair))
        return [{ child, relation, isNew: !linked.has(pair) }];
      warnings.push({ row, column, code: 'roster_link_removed' });
      return [];
    });
    return [{ knownId: account?.id, login, displayName: spellings[0] ?? '', links }];
  });
}
