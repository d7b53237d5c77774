import type { Page } from '@playwright/test';
import type { Day } from '../../contract/api/day';
import type { Shot } from '../support/shots';

const DAY = '**/api/children/*/days/*';
const PLAIN = { 'accept-encoding': 'identity' };
const here = { status: 'present', arrivedAt: '08:40', leftAt: null, pickedUpBy: null } as const;
const blank = { timeline: [], unreadNote: null, unreadAnnouncement: null, overdue: null };

/** The demo's day, put into a state that the demo's hour does not have. */
const asIf = (change: (day: Day) => Partial<Day>) => async (page: Page) => {
  await page.route(DAY, async (route) => {
    const response = await route.fetch({ headers: { ...route.request().headers(), ...PLAIN } });
    const day = await response.json();
    await route.fulfill({ response, json: { ...day, ...change(day) } });
  });
  // The days before today are read last, once today is on screen.
  await Promise.all([page.waitForResponse(/days\/2025-03-11/), page.reload()]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
};

const napping = (day: Day): Partial<Day> => ({
  timeline: day.timeline.map((item) =>
    item.kind === 'sleep' ? { ...item, detail: { ...item.detail, end: null } } : item,
  ),
});

const STATES: Record<string, (day: Day) => Partial<Day>> = {
  asleep: napping,
  gone: () => ({ attendance: { ...here, leftAt: '14:50', pickedUpBy: 'Sevil Əliyeva' } }),
  absent: () => ({ ...blank, attendance: { ...here, status: 'absent', arrivedAt: null } }),
  excused: () => ({ ...blank, attendance: { ...here, status: 'excused', arrivedAt: null } }),
  closed: () => ({ ...blank, attendance: null, closed: { reason: { az: 'Novruz bayramı' } } }),
};

const tap = (name: RegExp) => async (page: Page) => {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('dialog').waitFor();
};

export default [
  { name: 'today', as: 'parent', path: '/today' },
  { name: 'not-recorded', as: 'parent2', path: '/today' },
  { name: 'past-day', as: 'parent', path: '/today?date=2025-03-06' },
  ...Object.entries(STATES).map(([name, change]) => ({
    name,
    as: 'parent',
    path: '/today',
    prepare: asIf(change),
  })),
  { name: 'pick-up', as: 'parent2', path: '/today', prepare: tap(/^(Pick-up|Kim|Кто)/) },
  { name: 'away', as: 'parent2', path: '/today', prepare: tap(/^(Away|Gəlməyəcək|Не придём)/) },
  { name: 'attendance', as: 'parent', path: '/attendance' },
  { name: 'care-log', as: 'parent', path: '/care' },
  { name: 'week', as: 'parent', path: '/week?date=2025-03-06' },
  { name: 'notes', as: 'parent', path: '/notes' },
] satisfies Shot[];
