/** What only a browser needs: see the web twin. */
export function startWebApp() {}

/** A phone has all its code, so a failed load can only be tried again. */
export const reloadCode = (retry: () => void) => retry();
