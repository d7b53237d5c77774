import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emptyData, httpClient, run, start } from '../testing/cli';

const passwordIn = (output) => /Temporary password: (\S+)/.exec(output)?.[1];

test('serve issues the first password once, and reset-password issues another', async () => {
  const env = await emptyData();
  const first = await start(['serve'], env);
  const admin = await first.signIn('admin', passwordIn(first.output));
  expect(admin.me).toMatchObject({ role: 'admin', mustChangePassword: true });
  expect((await httpClient(first.url).get('/catalogue')).body.branches).toEqual([]);
  await first.stop();

  const second = await start(['serve'], env);
  expect(passwordIn(second.output)).toBeUndefined();
  const stillIn = httpClient(second.url, admin.token);
  expect((await stillIn.get('/me')).status).toBe(200);

  const reset = await run(['reset-password', 'ADMIN'], env);
  expect((await stillIn.get('/me')).status).toBe(401);
  expect((await second.signIn('admin', passwordIn(reset.output))).status).toBe(200);
  expect(await run(['reset-password', 'nobody'], env)).toMatchObject({ code: 1 });

  for (const args of [['demo'], ['demo', '--reset']]) {
    expect(await run(args, env)).toEqual({ code: 1, output: expect.stringContaining('real data') });
  }
  const PORT = new URL(second.url).port;
  expect((await run(['serve'], { ...env, PORT })).output).toMatch(
    /^Port \d+ is already in use.*\n$/,
  );
});

test('the demo keeps what people did across restarts, until it is reset', async () => {
  const env = await emptyData();
  const first = await start(['demo'], env);
  const parent = await first.signIn('parent2');
  const notes = `/children/${parent.me.children[0].id}/notes`;
  const day = await parent.get(`/children/${parent.me.children[0].id}/days/today`);
  expect(day.body).toMatchObject({ date: '2025-03-12', attendance: null, timeline: [] });
  await parent.post(notes, { clientId: randomUUID(), text: 'Written by hand' });

  const page = await fetch(`${first.url}/today`);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self'");
  const script = await fetch(first.url + /src="(\/assets\/[^"]+)"/.exec(await page.text())[1]);
  expect(script.headers.get('content-encoding')).toMatch(/br|gzip/);
  await first.stop();
  expect(first.output).not.toMatch(new RegExp(`${parent.token}|Written by hand`));
  expect(await run(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringContaining('demo data'),
  });

  const later = await start(['demo'], { ...env, DEMO_NOW: '2025-03-20T09:00:00Z' });
  const kept = await httpClient(later.url, parent.token).get(notes);
  expect(kept.body.items.map(({ text }) => text)).toContain('Written by hand');
  await later.stop();

  const fresh = await start(['demo', '--reset'], env);
  expect(JSON.stringify((await (await fresh.signIn('parent2')).get(notes)).body)).not.toContain(
    'by hand',
  );
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be'],
  [{ TIME_ZONE: 'Baku' }, 'TIME_ZONE must be'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/x' }, 'DATABASE_URL must be'],
  [{ DEMO_NOW: 'tomorrow' }, 'DEMO_NOW must be'],
])('the setting %o gets one clear line', async (setting, start) => {
  const { code, output } = await run(['demo'], {
    ...(await emptyData({ postgres: false })),
    ...setting,
  });
  expect(code).toBe(1);
  expect(output).toMatch(new RegExp(`^${start}.*\n$`));
});

test('a database from a newer version is refused untouched', async () => {
  const env = await emptyData({ postgres: false });
  await (await start(['serve'], env)).stop();
  const path = join(env.DATA_DIR, 'kindergarten.sqlite');
  const file = new Database(path);
  file
    .exec(`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`)
    .close();
  const before = readFileSync(path);
  expect(await run(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringContaining('newer version'),
  });
  expect(readFileSync(path).equals(before)).toBe(true);
});
