import { createHandlers } from './handlers';

/** Faults that a screen's boundary caught, which no global handler sees. */
export const crashes = createHandlers<[error: Error]>();
