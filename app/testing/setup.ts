import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { cleanUps } from './cleanUp';

afterEach(async () => {
  cleanup();
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  await AsyncStorage.clear();
  SecureStore.items?.clear();
});
