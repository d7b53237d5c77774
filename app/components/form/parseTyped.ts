import { get } from 'react-hook-form';
import type { z } from 'zod';

function withValue(whole: unknown, [key, ...rest]: PropertyKey[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(Array.isArray(whole) ? [] : {}, whole) as Record<PropertyKey, unknown>;
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

/**
 * A field left blank holds `''`. Where the schema refuses that but takes null or nothing, the blank
 * is read as such, so that a form can use the route's own schema.
 */
export function parseTyped<Schema extends z.ZodType>(schema: Schema, typed: unknown) {
  const issuesOf = (values: unknown) => schema.safeParse(values).error?.issues ?? [];
  let values = typed;
  for (const { path } of issuesOf(typed)) {
    const name = path.join('.');
    if (get(typed, name) !== '') continue;
    values =
      [null, undefined]
        .map((absent) => withValue(values, path, absent))
        .find((trial) => issuesOf(trial).every((issue) => issue.path.join('.') !== name)) ?? values;
  }
  return schema.safeParse(values);
}
