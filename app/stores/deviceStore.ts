import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that stays on the device whoever signs in. It must hold nothing personal. */
export const createDeviceStore = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));
