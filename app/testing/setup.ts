import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { cleanUps } from './cleanUp';

// On a cold cache, a lazily loaded part is compiled while a test waits for it.
configure({ asyncUtilTimeout: 60_000 });

afterEach(async () => {
  cleanup();
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  await AsyncStorage.clear();
  SecureStore.items?.clear();
});
