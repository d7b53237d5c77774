import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { API_URL, contacts, exchange } from './http';

const PROBE_TIMEOUT_MS = 6000;
const PROBE_EVERY_MS = 2500;

/** Offline means that our server does not answer, whatever the state of the rest of the internet. */
export const useConnection = create(() => ({ offline: false }));

export const useIsOffline = () => useConnection((connection) => connection.offline);

export const isOffline = () => useConnection.getState().offline;

export const onBackOnline = (handler: () => void) =>
  useConnection.subscribe((now, before) => before.offline && !now.offline && handler());

export function onForeground(handler: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handler();
  });
  return () => subscription.remove();
}

let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

function setOffline(offline: boolean) {
  clearTimeout(nextProbe);
  if (offline !== isOffline()) useConnection.setState({ offline });
  if (offline && AppState.currentState !== 'background') {
    nextProbe = setTimeout(checkConnection, PROBE_EVERY_MS);
  }
}

/** Asks the server whether it is there. One lost request alone never shows the offline banner. */
export async function checkConnection() {
  if (probing) return;
  probing = true;
  try {
    await exchange('GET /health', {}, { timeoutMs: PROBE_TIMEOUT_MS });
  } catch {
    setOffline(true);
  } finally {
    probing = false;
  }
}

/**
 * NetInfo says when to look, and the server's answer decides: a device can have a network and no
 * server, or reach a server on its own network with no internet.
 */
export function watchConnection() {
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });
  const stops = [
    contacts.add((answered) => (answered ? setOffline(false) : checkConnection())),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false || isOffline()) void checkConnection();
    }),
    onForeground(() => isOffline() && checkConnection()),
    () => clearTimeout(nextProbe),
  ];
  return () => stops.forEach((stop) => stop());
}
