import type { z } from 'zod';
import type { Language } from '../rules/language';
import { isProblemCode, problemText, type ProblemCode } from './index';

type Issue = z.core.$ZodIssue;
type Cause = { code: ProblemCode; limit?: number };

/** Schemas name their own problem by giving its code as the issue's message. */
export function causeOf(issue: Issue): Cause {
  if (isProblemCode(issue.message)) return { code: issue.message };
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { code: 'too_few', limit };
      if (issue.origin !== 'string') return { code: 'number_too_small', limit };
      return { code: limit > 1 ? 'text_too_short' : 'required', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { code: 'too_many', limit };
      return { code: issue.origin === 'string' ? 'text_too_long' : 'number_too_large', limit };
    }
    case 'invalid_type':
      return {
        code: /received (undefined|null)$/.test(issue.message) ? 'required' : 'value_invalid',
      };
    case 'invalid_value':
      return { code: 'choice_invalid' };
    default:
      return { code: 'value_invalid' };
  }
}

/** The first translated message of each field, by dotted path. Forms and the server both use it. */
export function describeIssues(issues: readonly Issue[], language: Language) {
  const fields: Record<string, string> = {};
  for (const issue of issues) {
    const { code, limit = 0 } = causeOf(issue);
    fields[issue.path.join('.')] ??= problemText(code, language, { limit });
  }
  return fields;
}
