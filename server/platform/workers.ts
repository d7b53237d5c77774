import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { PACKAGE_ROOT } from './paths';

/** Starts `server/<name>.worker.ts`, such as `features/files/heic`, from source or from the bundle. */
export function startWorker(name: string, options?: WorkerOptions) {
  if (!import.meta.filename.endsWith('.ts')) {
    return new Worker(join(import.meta.dirname, `${basename(name)}.worker.js`), options);
  }
  const source = JSON.stringify(pathToFileURL(join(PACKAGE_ROOT, 'server', `${name}.worker.ts`)));
  const load = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${source})))`;
  return new Worker(load, { ...options, eval: true, execArgv: [] });
}
