import type { RouteKey, RouteReply } from '@kp/contract/api/index';
import { currentUser } from '../stores/session';
import { hasCode } from './ApiError';
import { exchange, type AnyCall, type Call, type CallArgs, type SendOptions } from './http';
import { endSession, freshAccessToken, requireNewPassword, signedOutError } from './session';

export { ApiError, hasCode, isTemporary } from './ApiError';
export { urlOf, type Call, type UploadFile } from './http';

/** These carry no token, so they say nothing of who asks, and their replies outlive a sign-out. */
export const isPublicRoute = (route: string) => /^GET \/(catalogue|health)\b/.test(route);

/** `request` for callers whose route is not known until run time. */
export async function requestAny<Key extends RouteKey>(
  route: Key,
  call?: AnyCall,
  options?: SendOptions,
): Promise<RouteReply<Key>> {
  if (isPublicRoute(route)) return exchange(route, call, options);
  const userId = currentUser()?.id;
  // What one person began is never sent, or answered, as the next.
  const isSameUser = () => currentUser()?.id === userId;
  const attempt = async (token: string) => {
    if (!isSameUser()) throw signedOutError();
    const reply = await exchange(route, call, { ...options, token });
    if (!isSameUser()) throw signedOutError();
    return reply;
  };
  try {
    const token = await freshAccessToken();
    return await attempt(token).catch(async (error: unknown) => {
      if (!hasCode(error, 'unauthenticated') || !isSameUser()) throw error;
      return attempt(await freshAccessToken(token));
    });
  } catch (error) {
    if (isSameUser() && hasCode(error, 'disabled')) await endSession('disabled');
    if (isSameUser() && hasCode(error, 'password_change_required')) requireNewPassword();
    throw error;
  }
}

/** Calls a route of the contract as the signed-in user. A failure is an `ApiError`. */
export const request = <Key extends RouteKey>(
  route: Key,
  ...[call, options]: CallArgs<Key, SendOptions>
) => requestAny(route, call as AnyCall, options);

/** The same for a route whose reply is a file. */
export const requestBytes = <Key extends RouteKey>(route: Key, call: Call<Key>) =>
  requestAny(route, call as AnyCall, { bytes: true }) as Promise<unknown> as Promise<ArrayBuffer>;
