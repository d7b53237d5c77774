import type { ErrorReply } from '@kp/contract/api/values';
import { PROBLEMS, problemText, type ProblemCode } from '@kp/contract/problems/index';
import { causeOf, describeIssues } from '@kp/contract/problems/issues';
import { isLanguage, type Language } from '@kp/contract/rules/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { Problem } from '../platform/errors';
import { logFault } from '../platform/log';

const FIELDS_REPORTED = 30;

// Codes of SQLite, PostgreSQL and the operating system.
const CAUSES: [RegExp, ProblemCode][] = [
  [/^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505|40P01|40001)$/, 'conflict'],
  [/^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/, 'not_found'],
  [/^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|EDQUOT|53100)$/, 'disk_full'],
  [/^(ECONNREFUSED|ECONNRESET|EPIPE|SQLITE_BUSY|57P0\d|08\w{3}|53300)$/, 'database_unavailable'],
];
/** The PostgreSQL driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client has encountered a)/;

export function languageOf(request: FastifyRequest, otherwise: Language = 'en'): Language {
  const asked = request.headers['accept-language']?.slice(0, 2).toLowerCase();
  return isLanguage(asked) ? asked : otherwise;
}

function codeOf({ code = '', statusCode = 500, message }: FastifyError): ProblemCode {
  if (statusCode === 413) return 'too_large';
  if (statusCode === 403 || statusCode === 404) return 'not_found';
  if (statusCode < 500) return 'malformed';
  if (CONNECTION_LOST.test(message)) return 'database_unavailable';
  return CAUSES.find(([pattern]) => pattern.test(code))?.[1] ?? 'internal';
}

export function describeError(error: unknown, language: Language, place: string) {
  if (error instanceof ZodError) {
    const issues = error.issues.slice(0, FIELDS_REPORTED);
    const fields = describeIssues(issues, language);
    const [only, ...others] = issues;
    // A rule that failed alone is the cause, and names itself.
    const code = only?.code === 'custom' && others.length === 0 ? causeOf(only).code : 'invalid';
    const message =
      others.length === 0 ? Object.values(fields).join() : problemText(code, language);
    return { status: 400, body: { code, message, fields } satisfies ErrorReply };
  }
  const { code, options } = error instanceof Problem ? error : new Problem(codeOf(Object(error)));
  const { status } = PROBLEMS[code];
  if (status >= 500) logFault(place, error);
  const message = problemText(code, language, options.values);
  const fields = options.field ? { [options.field]: message } : undefined;
  return { status, body: { code, message, fields, details: options.details } satisfies ErrorReply };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const place = `${request.method} ${request.routeOptions.url}`;
  const { status, body } = describeError(error, languageOf(request), place);
  return reply.status(status).type('application/json; charset=utf-8').send(JSON.stringify(body));
}
