import { CLOCK_HEADER } from '@kp/contract/api/headers';
import type { RouteKey, RouteReply, RouteRequest } from '@kp/contract/api/index';
import type { ErrorReply } from '@kp/contract/api/values';
import axios, { type AxiosResponse } from 'axios';
import { SERVER_URL } from '../config/server';
import { setClock } from '../i18n/clock';
import { currentLanguage } from '../i18n/language';
import { useConnectionWords } from '../i18n/words/connection';
import { ApiError } from './ApiError';
import { createHandlers } from './handlers';

/** A picked file. A browser's pickers also give `file`; a phone reads `uri` itself. */
export type UploadFile = { uri: string; name: string; mimeType: string; file?: Blob };

type OptionalWhenEmpty<Parts> = {
  [Name in keyof Parts as object extends Parts[Name] ? never : Name]: Parts[Name];
} & { [Name in keyof Parts as object extends Parts[Name] ? Name : never]?: Parts[Name] };

/** `{ params, query, body }` as the route declares them, or `{ form, file }` for an upload. */
export type Call<Key extends RouteKey> = OptionalWhenEmpty<RouteRequest<Key>> &
  ('form' extends keyof RouteRequest<Key> ? { file: UploadFile } : unknown);

/** A route's call, which may be left out when nothing in it is required, and then options. */
export type CallArgs<Key extends RouteKey, Options> =
  object extends Call<Key>
    ? [call?: Call<Key>, options?: Options]
    : [call: Call<Key>, options?: Options];

export type AnyCall = {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: object;
  file?: UploadFile;
};

export type SendOptions = {
  signal?: AbortSignal;
  /** An upload's progress, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** 0 waits for ever, as uploads do. */
  timeoutMs?: number;
  /** Gives the reply as an `ArrayBuffer`. */
  bytes?: boolean;
};

export const API_URL = `${SERVER_URL}/api`;
const TIMEOUT_MS = 15_000;

export const http = axios.create({
  baseURL: API_URL,
  withCredentials: true,
  validateStatus: null,
  paramsSerializer: { indexes: null },
});

/** Told after each request whether the server answered it. */
export const contacts = createHandlers<[answered: boolean]>();

const pathOf = (route: RouteKey, params: AnyCall['params'] = {}) =>
  route
    .slice(route.indexOf(' ') + 1)
    .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

/** A route's full address, for what is not fetched through `request`: a picture, a video. */
export function urlOf<Key extends RouteKey>(route: Key, ...[call]: CallArgs<Key, never>) {
  const { params, query } = (call ?? {}) as AnyCall;
  return http.getUri({ url: pathOf(route, params), params: query });
}

/** The file goes last, so that the server knows what it is for before it streams in. */
function multipartOf(form: object = {}, { uri, name, mimeType, file }: UploadFile) {
  const data = new FormData();
  for (const [field, value] of Object.entries(form)) {
    if (value === undefined) continue;
    data.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if (file) data.append('file', file, name);
  else data.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return data;
}

/** A proxy or a captive portal may answer in the server's place, but only ours tells the time. */
function noAnswer(status?: number) {
  const { t } = useConnectionWords;
  if (status === 413) return new ApiError(413, { code: 'too_large', message: t('tooLarge') });
  contacts.call(false);
  return new ApiError(0, { code: 'unreachable', message: t('unreachable') });
}

const errorOf = ({ data }: AxiosResponse): ErrorReply =>
  data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;

/** One attempt, with the token it is given. Features call `request` in `api.ts` instead. */
export async function exchange<Key extends RouteKey>(
  route: Key,
  call: AnyCall = {},
  { token, signal, onProgress, timeoutMs, bytes }: SendOptions & { token?: string } = {},
): Promise<RouteReply<Key>> {
  const response = await http
    .request({
      method: route.slice(0, route.indexOf(' ')),
      url: pathOf(route, call.params),
      params: call.query,
      data: call.file ? multipartOf(call.form, call.file) : call.body,
      headers: {
        'Accept-Language': currentLanguage(),
        Authorization: token && `Bearer ${token}`,
        'Content-Type': call.file ? 'multipart/form-data' : call.body ? 'application/json' : false,
      },
      timeout: timeoutMs ?? (call.file || bytes ? 0 : TIMEOUT_MS),
      responseType: bytes ? 'arraybuffer' : undefined,
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      signal,
    })
    .catch((error: unknown) => {
      throw axios.isAxiosError(error) && !axios.isCancel(error) ? noAnswer() : error;
    });
  const clock: unknown = response.headers[CLOCK_HEADER];
  if (typeof clock !== 'string') throw noAnswer(response.status);
  setClock(clock);
  contacts.call(true);
  if (response.status >= 400) throw new ApiError(response.status, errorOf(response));
  return response.data;
}
