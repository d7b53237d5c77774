import { briefName } from '@kp/contract/rules/namesakes';
import { useRouteQuery } from '../../../queries/routes';
import { useToday } from '../../../i18n';

/** The children of a group, as today's roster has them. */
export function useTaggable(groupId?: string | null) {
  const params = { id: groupId ?? '', date: useToday() };
  const roster = useRouteQuery('GET /groups/:id/roster/:date', { params }, { enabled: !!groupId });
  const children = roster.data?.children.map((child, _, all) => ({
    id: child.id,
    name: briefName(child, all),
    here: child.attendance?.status === 'present',
  }));
  return { ...roster, data: children };
}
