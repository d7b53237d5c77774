import { ROUTES } from '@kp/contract/api/index';
import { describe, expect, test } from 'vitest';
import { ENDPOINTS } from '../features/index';
import { ANYONE } from '../testing/accessTable';
import { startServer } from '../testing/server';

const areas = import.meta.glob('../testing/access/*.ts', { eager: true, import: 'default' });

const roleOf = (caller) => /admin|teacher|parent/i.exec(caller)[0].toLowerCase();

function refusalFor(caller, key) {
  const { access } = ENDPOINTS.find((endpoint) => endpoint.key === key);
  if (access === 'public') return ['404 not_found'];
  if (caller === 'guest') return ['401 unauthenticated'];
  if (caller === 'disabled') return ['403 disabled'];
  if (caller === 'newcomer') return ['403 password_change_required'];
  return access.roles.includes(roleOf(caller))
    ? ['404 not_found', '403 forbidden']
    : ['403 forbidden'];
}

async function prepare(server, key, row, caller) {
  const [method, pattern] = key.split(' ');
  const { path = pattern, body, headers } = (await row.request?.(server, caller)) ?? {};
  const send = (to = path, payload = body) =>
    server.as[caller][method.toLowerCase()](to, payload, headers);
  return { path, body, send };
}

const ODD_VALUES = [
  null,
  '',
  -1,
  1e21,
  'x\0y',
  '\ud800',
  'x'.repeat(20_000),
  [],
  [[]],
  {},
  '2025-02-30',
];

/** Copies of a body with one value, at any depth, replaced by an odd one. */
function* spoil(value) {
  yield* ODD_VALUES;
  if (value?.constructor !== Object && !Array.isArray(value)) return;
  for (const key of Object.keys(value)) {
    for (const odd of spoil(value[key]))
      yield Object.assign(structuredClone(value), { [key]: odd });
  }
}

test('the table lists every route', () => {
  const listed = Object.values(areas).flatMap(Object.keys);
  expect(listed.sort()).toEqual(Object.keys(ROUTES).sort());
});

describe.each(Object.entries(areas))('%s', (_file, rows) => {
  test.each(Object.entries(rows))('%s', async (key, row) => {
    const server = await startServer();
    const refused = ANYONE.filter((caller) => !row.allowed.includes(caller));
    for (const caller of refused) {
      const { status, body } = await (await prepare(server, key, row, caller)).send();
      expect(refusalFor(caller, key), caller).toContain(`${status} ${body?.code}`);
    }
    for (const caller of row.allowed) {
      const { status, body } = await (await prepare(server, key, row, caller)).send();
      expect(status, `${caller}: ${JSON.stringify(body)}`).toBe(200);
    }

    const { path, body, send } = await prepare(server, key, row, row.allowed[0]);
    const oddPaths = [
      ...['x', '%00', '%E0', '0000-00-00'].map((odd) => path.replace(/(?<=\/)[\da-f-]{7,}/g, odd)),
      ...['%00', 'AAAA', 'x&cursor=y'].map(
        (odd) => `${path}${path.includes('?') ? '&' : '?'}cursor=${odd}`,
      ),
    ];
    const oddBodies = body?.constructor === Object ? [...spoil(body)] : [];
    for (const [to, payload] of [
      ...oddPaths.map((one) => [one]),
      ...oddBodies.map((one) => [path, one]),
    ]) {
      const reply = await send(to, typeof payload === 'number' ? `${payload}` : payload);
      const what = `${to} ${JSON.stringify(payload)?.slice(0, 300)}`;
      expect(reply.status, what).toBeLessThan(500);
      if (reply.status >= 400) expect(reply.body.code, what).toBeTruthy();
    }
  });
});
