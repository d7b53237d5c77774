/** A list of handlers, by which a lower layer reaches a higher one. `add` returns its own undo. */
export function createHandlers<Args extends unknown[] = [], Result = unknown>() {
  const handlers = new Set<(...args: Args) => Result>();
  return {
    add(handler: (...args: Args) => Result) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    call: (...args: Args) => [...handlers].map((handler) => handler(...args)),
  };
}
