import { captureException, globalHandlersIntegration, init } from '@sentry/browser';
import { ERRORS_ONLY } from './options';

export function startSentry(dsn: string) {
  init({ ...ERRORS_ONLY, dsn, integrations: [globalHandlersIntegration()] });
  return (error: Error) => captureException(error);
}
