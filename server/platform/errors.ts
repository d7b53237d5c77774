import type { ProblemCode } from '@kp/contract/problems/index';
import type { TemplateValues } from '@kp/contract/rules/language';

type ProblemOptions = {
  /** The form field that the message belongs beside. */
  field?: string;
  values?: TemplateValues;
  details?: Record<string, unknown>;
};

/** A refusal that the caller reads in their own language. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly options: ProblemOptions = {},
  ) {
    super(code);
  }
}

/** A missing record and someone else's record look alike. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Problem('not_found');
  return value;
}

/** A fault that the person at the terminal can mend; printed as one line. */
export class OperatorError extends Error {}
