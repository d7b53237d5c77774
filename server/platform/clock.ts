import { tzOffset } from '@date-fns/tz';
import {
  MINUTE_MS,
  toInstant,
  toLocal,
  type CalendarDate,
  type ClockTime,
  type LocalTime,
} from '@kp/contract/rules/time';

const OFFSET_STEP_MS = 15 * MINUTE_MS;
const CACHED_OFFSETS = 5000;

export type Clock = ReturnType<typeof createClock>;

/** `aheadMs` moves the institution's time for the demo. Sign-ins keep to `realMs`. */
export function createClock(zone: string, realMs: () => number = Date.now, aheadMs = 0) {
  // Asking Intl costs microseconds, and a zone's offset changes only on a quarter hour.
  const offsets = new Map<number, number>();
  const ms = () => realMs() + aheadMs;
  const offsetAt = (instantMs: number) => {
    const step = Math.floor(instantMs / OFFSET_STEP_MS);
    if (offsets.size > CACHED_OFFSETS) offsets.clear();
    const offset = offsets.get(step) ?? tzOffset(zone, new Date(instantMs));
    offsets.set(step, offset);
    return offset;
  };
  const local = (instant: string | number = ms()): LocalTime =>
    toLocal(instant, offsetAt(new Date(instant).getTime()));

  return {
    zone,
    ms,
    realMs,
    offsetAt,
    local,
    now: () => new Date(ms()).toISOString(),
    today: () => local().date,
    instantOf(date: CalendarDate, time: ClockTime) {
      const guess = toInstant(date, time, offsetAt(Date.parse(toInstant(date, time, 0))));
      return toInstant(date, time, offsetAt(Date.parse(guess)));
    },
  };
}
