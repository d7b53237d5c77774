import type { ProblemCode } from '@kp/contract/problems/index';
import type { TemplateValues } from '@kp/contract/rules/language';
import type { RosterColumn } from '@kp/contract/rules/rosterColumns';

/** Something to say about one cell or row. `column` is a file's own title when it is none of ours. */
export type Finding = {
  row: number;
  column: RosterColumn | { title: string } | null;
  code: ProblemCode;
  values?: TemplateValues;
};

/** Problems stop an import. Warnings say what it leaves out or assumes. */
export type Findings = { problems: Finding[]; warnings: Finding[] };
