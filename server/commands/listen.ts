import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buildApp } from '../http/app';
import { JOBS } from '../jobs/index';
import { startJobs } from '../jobs/scheduler';
import { closeContext, type Context } from '../live/context';
import { OperatorError } from '../platform/errors';
import { WEB_ROOT } from '../platform/paths';

/** Serves until the process is told to stop. Returns the address to open. */
export async function listen(context: Context) {
  const { host, port, publicUrl } = context.settings;
  const hasWebApp = existsSync(join(WEB_ROOT, 'index.html'));
  if (!hasWebApp) console.log('The web app is not built, so only the API is served.');
  const app = await buildApp(context, hasWebApp ? WEB_ROOT : undefined);
  const stopJobs = await startJobs(context, JOBS);
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what uses it, or set another PORT.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  });

  async function stop() {
    await app.close();
    await stopJobs();
    await closeContext(context);
    process.exit(0);
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);

  const shownHost = host.includes(':') ? `[${host}]` : host;
  return publicUrl ?? `http://${shownHost}:${(app.server.address() as AddressInfo).port}`;
}
