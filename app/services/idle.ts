/** Long enough for the first screen to have its data and pictures. */
const SETTLE_MS = 1200;

/** Runs work that can wait until the screen has settled. Returns its own cancel. */
export function whenIdle(work: () => unknown) {
  const timer = setTimeout(work, SETTLE_MS);
  return () => clearTimeout(timer);
}
