import type { Day } from '@kp/contract/api/day';
import {
  datesFrom,
  mondayOf,
  shiftDate,
  type CalendarDate,
  type Month,
} from '@kp/contract/rules/time';
import { useEffect } from 'react';
import { currentFormat } from '../i18n';
import { useIsOffline } from '../services/connection';
import { invalidate, queryClient, routeQuery, useRouteQuery } from './routes';

const DAY = 'GET /children/:id/days/:date';
const WEEK = 'GET /children/:id/weeks/:date';
const MONTH = 'GET /children/:id/months/:month';

const DAYS_KEPT = 7;
/** Long enough for the day on screen to have arrived first. */
const KEEP_AFTER_MS = 1500;

const dayQuery = (id: string, date: CalendarDate) => routeQuery(DAY, { params: { id, date } });

export const useDay = (id: string, date: CalendarDate) =>
  useRouteQuery(DAY, { params: { id, date } });

export const useWeek = (id: string, date: CalendarDate) =>
  useRouteQuery(WEEK, { params: { id, date } });

export const useMonth = (id: string, month: Month) =>
  useRouteQuery(MONTH, { params: { id, month } });

/** One child's days, or every child's. */
export const refreshDays = (id?: string) => invalidate(DAY, id ? { params: { id } } : undefined);

/** A day's records also feed its week, its month and what counts as usual on later days. */
export const refreshRecords = (id: string) =>
  Promise.all(([DAY, WEEK, MONTH] as const).map((route) => invalidate(route, { params: { id } })));

/** The child's days that are on the device, most recently read first. */
export const savedDays = (id: string) =>
  queryClient
    .getQueriesData<Day>({ queryKey: [DAY, { params: { id } }] })
    .flatMap(([, day]) => day ?? [])
    .sort((a, b) => b.asOf.localeCompare(a.asOf));

/** Reads the days before today that are missing or were saved unfinished, for use offline. */
export function useKeepRecentDays(childIds: string[], today: CalendarDate) {
  const offline = useIsOffline();
  const children = childIds.join();
  useEffect(() => {
    if (offline || !children) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      for (const date of datesFrom(shiftDate(today, -DAYS_KEPT), DAYS_KEPT).reverse()) {
        for (const query of children.split(',').map((id) => dayQuery(id, date))) {
          const saved = queryClient.getQueryData(query.queryKey);
          const finished = saved && currentFormat().dateOf(saved.asOf) > date;
          if (wanted && !finished) await queryClient.prefetchQuery(query);
        }
      }
    }, KEEP_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [children, today, offline]);
}

/** The freshest account of a date's week, from whichever of its days was read last. */
export const savedWeekOf = (id: string, date: CalendarDate) =>
  savedDays(id).find((day) => mondayOf(day.date) === mondayOf(date))?.week;
