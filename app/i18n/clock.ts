import { MINUTE_MS, toLocal, type CalendarDate, type LocalTime } from '@kp/contract/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Clock = { skewMs: number; offsetMinutes: number; zone: string };

/** A reply's travel time is noise, not a change of the clock. */
const SKEW_TOLERANCE_MS = 2000;

/** The institution's clock, as the server last told it. The device's own may be wrong or abroad. */
export const useClock = create<Clock>()(
  persist((): Clock => ({ skewMs: 0, offsetMinutes: 240, zone: 'Asia/Baku' }), {
    name: 'clock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Takes the value of `CLOCK_HEADER`. */
export function setClock(header: string) {
  const [serverMs, offset, zone] = header.split(' ');
  const next = { skewMs: Number(serverMs) - Date.now(), offsetMinutes: Number(offset), zone };
  if (!zone || Number.isNaN(next.skewMs + next.offsetMinutes)) return;
  const known = useClock.getState();
  const drifted = Math.abs(next.skewMs - known.skewMs) > SKEW_TOLERANCE_MS;
  if (drifted || next.offsetMinutes !== known.offsetMinutes || zone !== known.zone) {
    useClock.setState({ ...next, zone });
  }
}

export const now = () => new Date(Date.now() + useClock.getState().skewMs);

let lastRead: { minute: number; local: LocalTime } | undefined;

/** Read several times in each render of each row, so it is worked out once a minute. */
export function localNow(): LocalTime {
  const minute = Math.floor(now().getTime() / MINUTE_MS) + useClock.getState().offsetMinutes;
  if (lastRead?.minute !== minute) lastRead = { minute, local: toLocal(minute * MINUTE_MS, 0) };
  return lastRead.local;
}

export const today = (): CalendarDate => localNow().date;

/** Calls back when the minute turns, the clock is corrected or the app wakes. */
function onTick(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const schedule = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now().getTime() % MINUTE_MS));
  };
  const tick = () => {
    schedule();
    listener();
  };
  schedule();
  const stopWatchingClock = useClock.subscribe(tick);
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    stopWatchingClock();
    waking.remove();
  };
}

/** Rolls over at the institution's midnight. */
export const useToday = () => useSyncExternalStore(onTick, today);

/** The institution's date and clock time, renewed each minute. */
export const useNow = () => useSyncExternalStore(onTick, localNow);

/** Whether the device's wall clock differs from the institution's, so times need its zone's name. */
export const useIsAbroad = () =>
  useClock((clock) => clock.offsetMinutes !== -now().getTimezoneOffset());
