/** Calls back when another window of the app writes a stored row. A phone has only one. */
export function onRowWrittenElsewhere(_key: () => string, _handle: (text: string) => void) {}
