import { join } from 'node:path';

// The source runs from server/platform and the bundle from dist/server: both two levels down.
export const PACKAGE_ROOT = join(import.meta.dirname, '..', '..');
export const WEB_ROOT = join(PACKAGE_ROOT, 'dist', 'web');
