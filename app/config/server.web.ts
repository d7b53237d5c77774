/** The server serves the built app itself. In development Metro serves it, on another port. */
export const SERVER_URL = __DEV__ ? `http://${location.hostname}:4000` : location.origin;
