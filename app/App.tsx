import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useFontsReady } from './config/fonts';
import RootNavigator, { prepareNavigation } from './navigation/RootNavigator';
import Providers from './Providers';
import { startData } from './queries/lifecycle';
import { startWebApp } from './services/webApp';

void SplashScreen.preventAutoHideAsync();

/** Everything here reads the device. Nothing waits for the server. */
async function start() {
  await startData();
  startWebApp();
  await prepareNavigation();
}

const starting = start();

export default function App() {
  const [started, setStarted] = useState(false);
  const ready = useFontsReady() && started;

  // If the device's storage cannot be read, the app still opens, signed out.
  useEffect(() => void starting.finally(() => setStarted(true)), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <Providers>
      <StatusBar style="dark" />
      {ready && <RootNavigator />}
    </Providers>
  );
}
