import { expect, test } from 'vitest';
import { PASSWORD } from '../../testing/school';
import { clientOf, NOW, startServer } from '../../testing/server';

const minutesLater = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

async function start() {
  const server = await startServer();
  const { guest } = server.as;
  return {
    ...server,
    login: (login, password = PASSWORD, more = {}) =>
      guest.post('/auth/login', { login, password, ...more }),
    refresh: ({ refreshToken }) => guest.post('/auth/refresh', { refreshToken }),
    using: ({ accessToken }) => clientOf(server.app, accessToken),
  };
}

test('signing in gives tokens and the profile, whatever the login’s case', async () => {
  const { login, ids, db } = await start();
  const { status, body } = await login(' PARENT ');
  expect(status).toBe(200);
  expect(body).toMatchObject({
    role: 'parent',
    mustChangePassword: false,
    children: [{ id: ids.child }],
  });
  const stored = JSON.stringify(await db.selectFrom('tokens').selectAll().execute());
  expect(stored).not.toContain(body.accessToken);
  expect(stored).not.toContain(body.refreshToken);
  expect((await db.selectFrom('users').selectAll().executeTakeFirst()).passwordHash).toMatch(
    /^\$argon2id\$/,
  );
});

test('a wrong password and an unknown login get the same translated refusal', async () => {
  const { as } = await start();
  const attempt = (login) =>
    as.guest.post('/auth/login', { login, password: 'nope' }, { 'accept-language': 'ru' });
  const [known, unknown] = [await attempt('parent'), await attempt('nobody')];
  expect(known).toMatchObject({ status: 401, body: { message: 'Неверный логин или пароль.' } });
  expect(unknown.body).toEqual(known.body);
});

test('an issued password opens only the account until it is changed', async () => {
  const { login, using, refresh } = await start();
  const [first, other] = [(await login('newcomer')).body, (await login('newcomer')).body];
  const change = (newPassword, currentPassword = PASSWORD) =>
    using(first).post('/auth/change-password', { currentPassword, newPassword });
  expect((await using(first).get('/notifications')).body.code).toBe('password_change_required');
  expect((await change('short')).body.fields).toEqual({
    newPassword: 'Use at least 8 characters.',
  });
  expect((await change(PASSWORD)).body.code).toBe('password_unchanged');
  expect((await change('my own password', 'guess')).body.code).toBe('current_password_wrong');

  const changed = (await change('my own password')).body;
  expect(changed.mustChangePassword).toBe(false);
  expect((await using(changed).get('/notifications')).status).toBe(200);
  expect((await using(other).get('/me')).status).toBe(401);
  expect((await refresh(other)).status).toBe(401);
  expect((await login('newcomer')).status).toBe(401);
});

test('an access token lasts 15 minutes', async () => {
  const { login, using, refresh, setNow } = await start();
  const { body } = await login('parent');
  setNow(minutesLater(14));
  expect((await using(body).get('/me')).status).toBe(200);
  setNow(minutesLater(15));
  expect((await using(body).get('/me')).body.code).toBe('unauthenticated');
  expect((await using((await refresh(body)).body).get('/me')).status).toBe(200);
});

test('a refresh token works until its successor is first used', async () => {
  const { login, refresh, using } = await start();
  const first = (await login('parent')).body;
  await refresh(first);
  const second = await refresh(first);
  expect(second.status).toBe(200);
  expect((await refresh(second.body)).status).toBe(200);
  expect((await refresh(first)).status).toBe(401);
  expect((await using({ accessToken: second.body.refreshToken }).get('/me')).status).toBe(401);
});

test('a browser keeps one HttpOnly cookie per person, and never sees the refresh token', async () => {
  const { login, as, ids } = await start();
  const replies = [
    await login('parent', PASSWORD, { useCookie: true }),
    await login('teacher', PASSWORD, { useCookie: true }),
  ];
  const cookies = replies.map(({ headers }) => headers['set-cookie']);
  expect(cookies[0]).toMatch(/HttpOnly.*SameSite=Strict/);
  const cookie = cookies.map((one) => one.split(';')[0]).join('; ');
  const again = await as.guest.post('/auth/refresh', { userId: ids.parent }, { cookie });
  expect(again.body.id).toBe(ids.parent);
  for (const { body } of [...replies, again]) expect(body).not.toHaveProperty('refreshToken');
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const { login, using, as, connect } = await start();
  const { body } = await login('parent');
  const live = await connect(using(body));
  await as.guest.post('/auth/logout', { refreshToken: body.refreshToken });
  expect(await live.closed).toBe(4403);
  expect((await using(body).get('/me')).status).toBe(401);
  expect((await as.parent.get('/me')).status).toBe(200);
});

test('a disabled account learns why at every door, but only with its password', async () => {
  const { login, refresh, using, db, ids } = await start();
  const { body } = await login('parent');
  await db.updateTable('users').set({ status: 'disabled' }).where('id', '=', ids.parent).execute();
  for (const reply of [await using(body).get('/me'), await refresh(body), await login('parent')]) {
    expect(reply).toMatchObject({ status: 403, body: { code: 'disabled' } });
  }
  expect((await login('parent', 'guess')).status).toBe(401);
});

test('guessing is throttled, even in parallel, without locking out the same Wi-Fi', async () => {
  const { login, app } = await start();
  const guesses = await Promise.all(
    Array.from({ length: 20 }, (_, n) => login('parent', `guess ${n}`)),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(8);
  expect((await login('parent')).body.code).toBe('too_often');

  const payload = { login: 'parent', password: PASSWORD };
  const fromHome = await app.inject({
    method: 'POST',
    url: '/api/auth/login',
    payload,
    remoteAddress: '127.0.0.2',
  });
  expect(fromHome.statusCode).toBe(200);
  for (let parent = 0; parent < 50; parent++) {
    expect((await login('coparent', 'a slip')).status).toBe(401);
    expect((await login('coparent')).status).toBe(200);
  }
});

test('the language is saved on the account, and a staff write is audited without secrets', async () => {
  const { as, db, ids } = await start();
  expect((await as.teacher.patch('/me', { language: 'ru' })).body.language).toBe('ru');
  await as.teacher.post('/auth/change-password', {
    currentPassword: PASSWORD,
    newPassword: 'a new secret',
  });
  const rows = await db.selectFrom('audit').selectAll().orderBy('id').execute();
  expect(rows).toMatchObject([
    { actorId: ids.teacher, action: 'PATCH /me', detail: { body: { language: 'ru' } } },
    { actorId: ids.teacher, action: 'POST /auth/change-password' },
  ]);
  expect(JSON.stringify(rows)).not.toMatch(/a new secret|test-password/);
});
