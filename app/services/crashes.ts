import { onBackOnline } from './connection';
import { createHandlers } from './handlers';
import { exchange } from './http';

/** Leaves the network to the first screen. */
const START_AFTER_MS = 1500;

/** Faults that a screen's boundary caught, which no global handler sees. */
export const crashes = createHandlers<[error: Error]>();

/**
 * Asks the server where errors go. Sentry is loaded only if it names a place, and until the answer
 * the latest crash is held.
 */
export function startCrashReports(delayMs = START_AFTER_MS) {
  let held: Error | undefined;
  let report = (error: Error): unknown => (held = error);

  async function connect() {
    const { sentryDsn } = await exchange('GET /health');
    if (sentryDsn) report = (await import('./sentry/start')).startSentry(sentryDsn);
    stopRetrying();
    if (held) report(held);
  }

  const tryToConnect = () => void Promise.allSettled([connect()]);
  const timer = setTimeout(tryToConnect, delayMs);
  const stopRetrying = onBackOnline(tryToConnect);
  const stops = [() => clearTimeout(timer), stopRetrying, crashes.add((error) => report(error))];
  return () => stops.forEach((stop) => stop());
}
