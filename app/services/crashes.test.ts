import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { cleanUps } from '../testing/cleanUp';
import { startApp } from '../testing/render';
import { crashes, startCrashReports } from './crashes';

const CHILD_ID = '0195894a-6d80-7c31-a2f4-5b0e6f1d9c11';
const SECRETS = ['Aylin', 'Leyla', 'has a fever', 'access-1', CHILD_ID];

/** Stands where Sentry would. The preset has no network, so `fetch` is given Node's. */
async function startReceiver() {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push([request.url, ...request.rawHeaders, await text(request)].join('\n'));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanUps.push(() => server.close().closeAllConnections());
  global.fetch = async (url, { body, headers }) => {
    const { status } = await axios.post(url, body, { headers, adapter: 'http', proxy: false });
    return { status, headers: new Map() };
  };
  return { received, dsn: `http://key@127.0.0.1:${server.address().port}/1` };
}

test('without a DSN, Sentry is never loaded', async () => {
  const { api } = await startApp();
  cleanUps.push(startCrashReports(0));
  crashes.call(new Error('unseen'));
  await waitFor(() => expect(api.callsTo('GET /health')).toHaveLength(1));
  await new Promise((resolve) => setTimeout(resolve));
  expect(global.__SENTRY__).toBeUndefined();
});

test('a report holds the error’s kind and place, and no name, note, token or id', async () => {
  const { received, dsn } = await startReceiver();
  const { setOffline } = await startApp({ replies: { 'GET /health': { sentryDsn: dsn } } });
  // Sentry starts an interval as it loads, and never ends it.
  const intervals = jest.spyOn(global, 'setInterval');
  cleanUps.push(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));
  const shown = jest.fn();
  ErrorUtils.setGlobalHandler(shown);
  await setOffline(true);
  cleanUps.push(startCrashReports(60_000));
  const message = `Aylin has a fever\n    at Leyla (https://bagca.example/children/${CHILD_ID}:1:2)`;
  crashes.call(Object.assign(new TypeError(message), { config: { token: 'access-1' } }));
  await setOffline(false);
  await waitFor(() => expect(received).toHaveLength(1), { timeout: 20_000 });

  const Sentry = await import('@sentry/react-native');
  Sentry.setUser({ username: 'Leyla' });
  Sentry.addBreadcrumb({ data: { url: `/api/ws?token=access-1` } });
  await ErrorUtils.getGlobalHandler()({ child: 'Aylin', [CHILD_ID]: 'has a fever' }, true);
  await waitFor(() => expect(received).toHaveLength(2), { timeout: 20_000 });

  expect(received[0]).toMatch(/"type":"TypeError".*"app:\/\/\/crashes.test.ts"/);
  expect(received[1]).toContain('"level":"fatal"');
  expect(shown).toHaveBeenCalled();
  expect(SECRETS.filter((secret) => received.join().includes(secret))).toEqual([]);
}, 60_000);
