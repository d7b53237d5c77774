/** Logs where a fault happened. Its message is left out, since drivers quote row values in theirs. */
export function logFault(place: string, error: unknown) {
  const { name, code, stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const trace = stack.split('\n').filter((line) => /^\s+at /.test(line));
  const message = process.env.LOG_ERROR_MESSAGES ? String(error) : undefined;
  console.error(JSON.stringify({ at: new Date(), place, name, code, message, trace }));
}
