import Constants from 'expo-constants';

const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const address = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:4000`;

/** Where the server is, without `/api`. The setting may be given with or without it. */
export const SERVER_URL = address.replace(/(\/api)?\/*$/, '');
