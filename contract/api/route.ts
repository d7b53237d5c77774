import type { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteDeclaration = {
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text fields of a multipart request, which also carries one `file`. */
  form?: z.ZodType;
  /** `'bytes'` is a file, which the handler sends itself. */
  reply: z.ZodType | 'bytes';
};

/** Routes by `METHOD /path`. Validation, the client's types and OpenAPI all come from these. */
export const defineRoutes = <Routes extends Record<`${Method} /${string}`, RouteDeclaration>>(
  routes: Routes,
) => routes;
