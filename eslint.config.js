import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const ROLES = ['auth', 'guest', 'parent', 'teacher', 'admin'];
// A folder may import those after it, never those before it.
const APP_LAYERS = ['navigation', 'screens', 'queries', 'services', 'stores', 'i18n', 'config'];
const SERVER_LAYERS = ['commands', 'http', 'jobs', 'demo', 'features', 'live', 'access', 'db'];

const forbid = (target, folders) =>
  folders.map((from) => ({ target, from, message: 'Imports run one way: docs/architecture.md' }));
const layered = (root, layers) =>
  layers.flatMap((layer, index) =>
    forbid(
      `${root}/${layer}`,
      layers.slice(0, index).map((above) => `${root}/${above}`),
    ),
  );

const zones = [
  ...forbid('contract', ['app', 'server']),
  ...forbid('app', ['server']),
  ...forbid('server', ['app']),
  ...layered('app', APP_LAYERS),
  ...layered('server', [...SERVER_LAYERS, 'platform']),
  ...forbid(
    'app/components',
    APP_LAYERS.slice(0, 5).map((layer) => `app/${layer}`),
  ),
  ...APP_LAYERS.slice(2).flatMap((layer) => forbid(`app/${layer}`, ['app/components'])),
  ...[...ROLES, 'common'].flatMap((role) =>
    forbid(
      `app/screens/${role}`,
      ROLES.filter((other) => other !== role).map((other) => `app/screens/${other}`),
    ),
  ),
];

export default defineConfig([
  globalIgnores(['dist', 'data', '.cache', 'app/{android,ios,dist,generated,.expo}']),
  expo,
  prettier,
  {
    rules: {
      // The type checker already proves these, and they parse every imported package to do so.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
]);
