/** On every API reply: `<milliseconds since 1970> <offset in minutes> <zone name>`. */
export const CLOCK_HEADER = 'x-institution-clock';

/** Socket close codes. After either, the client refreshes its tokens to learn why. */
export const SOCKET_UNAUTHENTICATED = 4401;
export const SOCKET_SIGNED_OUT = 4403;
