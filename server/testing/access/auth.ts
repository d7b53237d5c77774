import { ANYONE, SIGNED_IN } from '../accessTable';
import { PASSWORD } from '../school';

const credentials = { login: 'coparent', password: PASSWORD };
const withRefreshToken = async ({ as }) => {
  const { refreshToken } = (await as.guest.post('/auth/login', credentials)).body;
  return { body: { refreshToken } };
};
const OWNERS = [...SIGNED_IN, 'newcomer'];

export default {
  'GET /health': { allowed: ANYONE },
  'GET /openapi.json': { allowed: ANYONE },
  'POST /auth/login': { allowed: ANYONE, request: () => ({ body: credentials }) },
  'POST /auth/refresh': { allowed: ANYONE, request: withRefreshToken },
  'POST /auth/logout': { allowed: ANYONE, request: withRefreshToken },
  'POST /auth/change-password': {
    allowed: OWNERS,
    request: () => ({ body: { currentPassword: PASSWORD, newPassword: 'another-password' } }),
  },
  'GET /me': { allowed: OWNERS },
  'PATCH /me': { allowed: OWNERS, request: () => ({ body: { language: 'ru' } }) },
};
