import { randomUUID } from 'node:crypto';
import type { SignedIn } from '../../contract/api/auth';

export const DEMO_PASSWORD = 'demo-password';

export type Account = { login: string; password: string };
/** A demo login such as `parent`, or an account of the test's own. */
export type Who = string | Account;

export const accountOf = (who: Who): Account =>
  typeof who === 'string' ? { login: who, password: DEMO_PASSWORD } : who;

/** Paths are relative to `/api`. A body may be `FormData`. A refusal throws. */
function clientOf(url: string, token?: string) {
  const call = (method: string) => async (path: string, body?: object) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    if (!response.ok)
      throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export const guestApi = (url: string) => clientOf(url);

export async function signInToApi(url: string, who: Who) {
  const me: SignedIn = await clientOf(url).post('/auth/login', accountOf(who));
  return { ...clientOf(url, me.accessToken), me };
}

export type Api = Awaited<ReturnType<typeof signInToApi>>;

/** A parent with a new child in `teacher`'s first group, for a test that must disturb no other. */
export async function createFamily(url: string, { keepIssuedPassword = false } = {}) {
  const [admin, teacher] = await Promise.all([
    signInToApi(url, 'admin'),
    signInToApi(url, 'teacher'),
  ]);
  const { id: groupId, branchId } = teacher.me.groups[0]!;
  const tag = randomUUID()
    .replace(/[^a-f]/g, '')
    .slice(0, 8);
  const login = `parent-${tag}`;
  const names = { firstName: `Nur${tag}`, lastName: 'Sınaqova' };
  const user = await admin.post('/users', {
    role: 'parent',
    login,
    displayName: 'Lalə Sınaqova',
    branchIds: [branchId],
  });
  const child = await admin.post('/children', { ...names, birthDate: '2021-04-03', branchId });
  await admin.put(`/children/${child.id}/parents/${user.id}`, { relation: 'mother' });
  await admin.post('/enrolments', { childId: child.id, groupId, startDate: '2025-03-01' });

  let password: string = user.temporaryPassword;
  if (!keepIssuedPassword) {
    const parent = await signInToApi(url, { login, password });
    await parent.post('/auth/change-password', {
      currentPassword: password,
      newPassword: DEMO_PASSWORD,
    });
    password = DEMO_PASSWORD;
  }
  return {
    login,
    password,
    userId: user.id as string,
    childId: child.id as string,
    groupId,
    branchId,
    ...names,
  };
}
