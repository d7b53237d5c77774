import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import { useFontsReady } from './config/fonts';
import RootNavigator, { prepareNavigation } from './navigation/RootNavigator';
import Providers from './Providers';
import { adoptInlinedCatalogue } from './queries/catalogue';
import { startData } from './queries/lifecycle';
import { startCrashReports } from './services/crashes';
import { dismissFirstContent } from './services/firstContent';
import { startWebApp } from './services/webApp';

void SplashScreen.preventAutoHideAsync();
// In dark mode Android would draw white navigation buttons over our white pages.
if (Platform.OS === 'android') Appearance.setColorScheme('light');

/** Everything here reads the device. Nothing waits for the server. */
async function start() {
  await startData();
  adoptInlinedCatalogue();
  startWebApp();
  await prepareNavigation();
}

const starting = start();

export default function App() {
  const [started, setStarted] = useState(false);
  const ready = useFontsReady() && started;

  // If the device's storage cannot be read, the app still opens, signed out.
  useEffect(() => void starting.finally(() => setStarted(true)), []);
  useEffect(() => startCrashReports(), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    dismissFirstContent();
  }, [ready]);

  return (
    <Providers>
      <StatusBar style="dark" />
      {ready && <RootNavigator />}
    </Providers>
  );
}
