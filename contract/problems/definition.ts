import type { Language } from '../rules/language';

export type ProblemDefinition = Record<Language, string> & {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 503 | 507;
};

/** Error codes with their status and sentence. `{name}` slots are filled where one is raised. */
export const defineProblems = <const Code extends string>(
  problems: Record<Code, ProblemDefinition>,
) => problems;
