/** What the running test has started, to be stopped after it. */
export const cleanUps: (() => unknown)[] = [];
