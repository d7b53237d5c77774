import type { ErrorEvent, StackFrame } from '@sentry/browser';
import { Platform } from 'react-native';
import { version } from '../../package.json';

const SCRIPT = /[\w.-]+\.(js|bundle|jsbundle|tsx?)$/;

/** A frame may be a page's address, or a line of the message that was read as one. */
function placesInCode(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap(({ filename = '', function: name, lineno, colno }) => {
    const [script] = SCRIPT.exec(filename) ?? [];
    return script && lineno
      ? [{ filename: `app:///${script}`, function: name, lineno, colno }]
      : [];
  });
}

/** Built anew from what is known to be safe. A message can quote anything, so it is left out. */
const withoutPersonalData = ({
  event_id,
  timestamp,
  level,
  exception,
}: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id,
  timestamp,
  level,
  platform: 'javascript',
  release: `kindergarten-parent@${version}`,
  tags: { os: Platform.OS },
  sdk: { settings: { infer_ip: 'never' } },
  exception: {
    values: exception?.values?.map(({ type, stacktrace }) => ({
      type,
      stacktrace: { frames: placesInCode(stacktrace?.frames) },
    })),
  },
});

/** Errors only: no sessions, traces, breadcrumbs or usage counts. */
export const ERRORS_ONLY = {
  defaultIntegrations: false as const,
  sendClientReports: false,
  beforeSend: withoutPersonalData,
};
