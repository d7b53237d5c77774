import { captureException, init, reactNativeErrorHandlersIntegration } from '@sentry/react-native';
import { ERRORS_ONLY } from './options';

export function startSentry(dsn: string) {
  init({
    ...ERRORS_ONLY,
    dsn,
    integrations: [reactNativeErrorHandlersIntegration()],
    // The native SDKs send their own reports, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
  });
  return (error: Error) => captureException(error);
}
