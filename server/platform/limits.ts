import { MINUTE_MS } from '@kp/contract/rules/time';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from './errors';

export type Limit = ReturnType<typeof createLimit>;

/** Allows `count` uses of each key in a window, on this process. */
export function createLimit(count: number, minutes: number) {
  const limiter = new RateLimiterMemory({ points: count, duration: minutes * 60 });
  return {
    use: (key: string) =>
      limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new Problem('too_often', {
          values: { minutes: Math.ceil(msBeforeNext / MINUTE_MS) },
        });
      }),
    giveBack: (key: string) => limiter.reward(key),
    forget: (key: string) => limiter.delete(key),
  };
}

/** State that lives as long as one server does, made on first use. */
export function perServer<Owner extends object, State>(create: (owner: Owner) => State) {
  const states = new WeakMap<Owner, State>();
  return (owner: Owner) => {
    if (!states.has(owner)) states.set(owner, create(owner));
    return states.get(owner) as State;
  };
}
