import type { Roster, RosterChild, TapResult } from '@kp/contract/api/attendance';
import type { CalendarDate } from '@kp/contract/rules/time';
import { invalidateWhere, queryClient, type ReadRoute } from './client';
import { markNotesRead } from './notes';
import { useRouteMutation, useRouteQuery } from './routes';

const ROSTER = 'GET /groups/:id/roster/:date';
const RECORDS = 'GET /children/:id/records/:date';

export const useRoster = (id: string, date: CalendarDate) =>
  useRouteQuery(ROSTER, { params: { id, date } });

export const useChildRecords = (id: string, date: CalendarDate) =>
  useRouteQuery(RECORDS, { params: { id, date } });

const childrenIn = (data: Roster | RosterChild) => ('children' in data ? data.children : [data]);

/** Reads again whatever shows one of these children. */
export const refreshRosters = (childIds: ReadonlySet<string>) =>
  invalidateWhere({
    predicate: ({ queryKey: [route], state: { data } }) =>
      (route === ROSTER || route === RECORDS) &&
      (!data || childrenIn(data as Roster | RosterChild).some(({ id }) => childIds.has(id))),
  });

/** Shows a tap's result at once, so that the next tap already names the new revision. */
function showTapped({ changed }: TapResult, { body: { date } }: { body: { date: string } }) {
  const updated = (child: RosterChild) => {
    const change = changed.find(({ childId }) => childId === child.id);
    return change ? { ...child, attendance: change.attendance } : child;
  };
  const ofDate = (route: ReadRoute) => ({ queryKey: [route, { params: { date } }] });
  queryClient.setQueriesData<Roster>(
    ofDate(ROSTER),
    (roster) => roster && { ...roster, children: roster.children.map(updated) },
  );
  queryClient.setQueriesData<RosterChild>(ofDate(RECORDS), (child) => child && updated(child));
}

/** A write does not wait for its socket frame, which a poor connection may never deliver. */
const write = { invalidates: [ROSTER, RECORDS, 'GET /children/:id/days/:date'] as ReadRoute[] };

export const useTap = () =>
  useRouteMutation('POST /attendance-taps', { ...write, onSuccess: showTapped });
export const useUndoTap = () =>
  useRouteMutation('POST /attendance-taps/undo', { ...write, onSuccess: showTapped });
export const useSetAttendance = () => useRouteMutation('PUT /children/:id/attendance/:date', write);
export const useClearAttendance = () =>
  useRouteMutation('DELETE /children/:id/attendance/:date', write);

export const useAddCare = () => useRouteMutation('POST /care-entries', write);
export const useCorrectCare = () => useRouteMutation('PUT /care-entries/:id', write);
export const useRemoveCare = () => useRouteMutation('DELETE /care-entries/:id', write);
export const useStartNaps = () => useRouteMutation('POST /naps', write);
export const useWakeNaps = () => useRouteMutation('POST /naps/wake', write);
export const useDropNap = () => useRouteMutation('DELETE /naps/:id', write);

/** Acting on a notice tells the family it was seen, unless that would hide another unread note. */
export function acknowledgeNotice(child: RosterChild, notice: RosterChild['away']) {
  if (!notice || notice.readAt || child.unreadNotes !== 1) return;
  // If this fails the notice simply stays unread, on the roster and for the family.
  void Promise.allSettled([markNotesRead(child.id, notice.id)]);
}
