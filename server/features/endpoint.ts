import type {} from '@fastify/cookie';
import type { ServerFrame } from '@kp/contract/api/frames';
import type { RouteInput, RouteKey, RouteReply } from '@kp/contract/api/index';
import type { Language } from '@kp/contract/rules/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Actor } from '../access/actor';
import type { AccessRule } from '../access/rules';
import type { Change } from '../live/change';
import type { Context } from '../live/context';

export type Commit = <Result>(work: (change: Change) => Promise<Result>) => Promise<Result>;

type Call = Context & { request: FastifyRequest; reply: FastifyReply; language: Language };
/** A multipart `form` streams, so its handler reads and checks it. */
type Input<Key extends RouteKey> = Omit<RouteInput<Key>, 'form'>;
/** A handler that sends the reply itself returns `reply`. */
type Answer<Key extends RouteKey> = Promise<RouteReply<Key> | FastifyReply>;

export type PublicCall<Key extends RouteKey> = Call & Input<Key>;
export type SignedInCall<Key extends RouteKey> = PublicCall<Key> & { actor: Actor; commit: Commit };

type Options = {
  /** Keeps the body out of the audit row: passwords and private talk. */
  secretBody?: true;
  /** Where else to find the access token, for a client that cannot set headers. */
  tokenWithoutHeader?: (request: FastifyRequest) => string | undefined;
};

export type Endpoint = Options & {
  key: RouteKey;
  access: AccessRule<never> | 'public';
  handle: (call: never) => Promise<unknown>;
};

export const endpoint = <Key extends RouteKey>(
  key: Key,
  access: AccessRule<NoInfer<Input<Key>>>,
  handle: (call: SignedInCall<Key>) => Answer<Key>,
  options?: Options,
): Endpoint => ({ key, access, handle, ...options });

export const publicEndpoint = <Key extends RouteKey>(
  key: Key,
  handle: (call: PublicCall<Key>) => Answer<Key>,
): Endpoint => ({ key, access: 'public', handle });

export type FrameCall<Frame> = Context & {
  frame: Frame;
  actor: Actor;
  commit: Commit;
  /** Answers on the socket that sent the frame. */
  send(frame: ServerFrame): void;
};

export type FrameEndpoint = {
  type: string;
  schema: z.ZodType;
  access: AccessRule<never>;
  handle: (call: never) => Promise<void>;
};

/** A frame that clients send over the socket. It passes the same gate as a route. */
export const frameEndpoint = <Schema extends z.ZodType>(
  type: string,
  schema: Schema,
  access: AccessRule<NoInfer<z.output<Schema>>>,
  handle: (call: FrameCall<z.output<Schema>>) => Promise<void>,
): FrameEndpoint => ({ type, schema, access, handle });
