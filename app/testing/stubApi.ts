import { CLOCK_HEADER } from '@kp/contract/api/headers';
import { PROBLEMS, problemText } from '@kp/contract/problems/index';
import { AxiosError } from 'axios';
import { http } from '../services/http';

/** Wednesday 12 March 2025, 15:00 in Baku. */
export const NOW = '2025-03-12T11:00:00Z';

class Refusal {
  constructor(
    readonly code,
    readonly extra,
  ) {}
}

/** A stubbed reply that refuses with one of the contract's error codes. */
export const refuse = (code, extra = {}) => new Refusal(code, extra);

const patternOf = (route) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

/**
 * Answers the app's requests. A route's value is its reply, or a function of `{ params, query, body,
 * token }`. `replies` can be changed later, and `down` makes the server unreachable.
 */
export function stubApi(replies = {}) {
  const skewMs = Date.parse(NOW) - Date.now();
  const api = {
    replies: { 'GET /health': { status: 'ok', demo: false }, 'POST /auth/logout': {}, ...replies },
    down: false,
    calls: [],
    callsTo: (route) => api.calls.filter((call) => call.route === route),
    clockHeader: () => `${Date.now() + skewMs} 240 Asia/Baku`,
  };
  http.defaults.adapter = async (config) => {
    if (api.down) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const route = Object.keys(api.replies).find((key) => patternOf(key).test(line));
    const call = {
      route: route ?? line,
      params: { ...patternOf(route ?? '').exec(line)?.groups },
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    api.calls.push(call);
    const stub = route ? api.replies[route] : refuse('not_found');
    const reply = typeof stub === 'function' ? await stub(call) : stub;
    const response = { config, headers: { [CLOCK_HEADER]: api.clockHeader() } };
    if (!(reply instanceof Refusal)) return { ...response, status: 200, data: reply };
    const message = problemText(reply.code, config.headers['Accept-Language']);
    return {
      ...response,
      status: PROBLEMS[reply.code].status,
      data: { code: reply.code, message, ...reply.extra },
    };
  };
  return api;
}
